import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** The text of a file in any common encoding, or undefined if it is in none. */
export function decodeText(bytes: Buffer): string | undefined {
  const detected = chardet.detect(bytes, {
    maxBytes: Math.max(1, bytes.length),
    encodingEra: chardet.EncodingEra.MODERN_WEB,
  });
  const encoding = detected.encoding?.replace('-SIG', '') ?? '';
  return iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : undefined;
}
