import { readTrackFile } from '../gps/trackFile';
import { evaluateTrack } from '../gps/evaluateTrack';

const [path] = process.argv.slice(2);
try {
  if (!path) {
    throw new Error('usage: npm run -s evaluate:gps -- FILE.csv');
  }
  const { distanceMeters, reviewReasons } = evaluateTrack(readTrackFile(path));
  console.log(
    JSON.stringify({ distanceMeters, verified: reviewReasons.length === 0 }),
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
