import path from 'node:path';
import {describeError} from './src/services/log.ts';
import {SettingsError} from './src/services/settings.ts';
import {VERSION} from './src/services/version.ts';

const HELP = `Usage: dating-service <command>

Commands:
  demo       Try the service on this computer, with fictional members.
             Optional: PORT, DATA_DIR, DEMO_MEMBERS, SMTP_URL, MODERATOR_EMAILS, DATABASE_URL.
  serve      Run the production server.
             Required: DATABASE_URL, SMTP_URL, PUBLIC_URL, SECRET.
  --help     Show this text.
  --version  Show the version.

Settings are environment variables, described in docs/settings.md.`;

type Stop = () => Promise<void>;

// Each is imported only when chosen, so the demo's code is never loaded in production.
const COMMANDS: Record<string, (built: string) => Promise<Stop>> = {
  async demo(built) {
    const {startDemo} = await import('./demo/demo.ts');
    const demo = await startDemo(process.env, {webRoot: path.join(built, 'web-demo')});
    console.log(`\nDating Service is running at ${demo.url}\nPress Ctrl-C to stop it.`);
    return () => demo.stop();
  },
  async serve(built) {
    const {serve} = await import('./src/production.ts');
    return serve(process.env, {webRoot: path.join(built, 'web')});
  },
};

/** `built` is the folder that holds the built web apps. */
export async function main(args: string[], built: string): Promise<void> {
  const [name = '--help', ...rest] = args;
  if (args.includes('--help') || args.length === 0) return console.log(HELP);
  if (name === '--version') return console.log(VERSION);
  const command = Object.hasOwn(COMMANDS, name) && rest.length === 0 && COMMANDS[name];
  if (!command) exit(2, `Unknown command: ${args.join(' ')}\n\n${HELP}`);

  const stop = await command(built).catch((error: unknown) =>
    exit(1, `The server cannot start.\n${explain(error)}`),
  );
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit(0))));
  }
}

function explain(error: unknown): string {
  if (error instanceof SettingsError) return error.message;
  const {code, message, stack} = describeError(error);
  if (code === 'EADDRINUSE') return `${message}\nChoose another PORT or METRICS_PORT.`;
  const cause = error instanceof Error && error.cause;
  if (cause) return `${message}\n${explain(cause)}`;
  // An error with a code comes from the system or the database, where a stack tells nobody anything.
  return code ? message || code : `${message}\n${stack}`;
}

function exit(status: number, message: string): never {
  console.error(message);
  process.exit(status);
}
