import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const NODE_MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');

const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile');

/** Runs an executable of the `expo` package offline on the production app, and parses its output. */
export async function runExpoCommand<Output>(
  executableName: 'cli' | 'autolinking',
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<Output> {
  const executablePath = path.join(NODE_MODULES_DIRECTORY, 'expo/bin', executableName);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [executablePath, ...commandArguments, '--json'],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    },
  );
  return JSON.parse(stdout);
}
