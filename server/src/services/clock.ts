export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

export function later(moment: Date, milliseconds: number): Date {
  return new Date(moment.getTime() + milliseconds);
}
