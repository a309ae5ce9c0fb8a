interface Waiting {
  bytes: number;
  start(): void;
}

/** Runs work in order of arrival, while it fits both the memory and the number of places. */
export function admission(budgetBytes: number, places = Infinity) {
  const waiting: Waiting[] = [];
  const free = {bytes: budgetBytes, places};

  function admit(): void {
    while (waiting[0] && free.places > 0 && waiting[0].bytes <= free.bytes) {
      free.bytes -= waiting[0].bytes;
      free.places--;
      waiting.shift()?.start();
    }
  }

  return async <Result>(bytes: number, work: () => Promise<Result>): Promise<Result> => {
    await new Promise<void>(start => {
      waiting.push({bytes, start});
      admit();
    });
    try {
      return await work();
    } finally {
      free.bytes += bytes;
      free.places++;
      admit();
    }
  };
}
