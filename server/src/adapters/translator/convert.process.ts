import { convert } from './convert/convert';
import { joinParent } from '../child';

try {
  await convert(joinParent());
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
process.exit();
