import { exitWithError } from '../server/src/exitWithError';
import { PREVIEW_DIRECTORY, runExpo } from './expoCli';

await runExpo({
  directory: PREVIEW_DIRECTORY,
  args: ['export', '--platform', 'web', '--no-minify'],
}).catch(exitWithError);
