import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { ConfigurationError, type Environment } from '../environment.ts';
import { createAppleVerifier } from './appleVerifier.ts';
import { createGoogleVerifier } from './googleVerifier.ts';
import type { ReceiptVerifier, ReceiptVerifiers } from './verifier.ts';

/** Pinned, so that no setting can make the server trust receipts that Apple did not sign. */
const APPLE_ROOT_CA_G3_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';
const GOOGLE_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

function parseCredentialFile<Result>(variableName: string, path: string, parse: (content: Buffer) => Result): Result {
  try {
    return parse(readFileSync(path));
  } catch {
    // The parser's message is omitted because it can quote the private key.
    throw new ConfigurationError(`${variableName}: ${path} is missing, unreadable or in the wrong format`);
  }
}

function configureApple(environment: Environment): ReceiptVerifier | undefined {
  const { APPLE_APP_ID: appAppleId, APPLE_ROOT_CERTIFICATE_FILE: path } = environment;
  if (appAppleId === undefined && path === undefined) return undefined;
  if (appAppleId === undefined || path === undefined) {
    throw new ConfigurationError('APPLE_APP_ID and APPLE_ROOT_CERTIFICATE_FILE must be set together');
  }
  const certificate = parseCredentialFile(
    'APPLE_ROOT_CERTIFICATE_FILE',
    path,
    (content) => new X509Certificate(content),
  );
  if (certificate.fingerprint256 !== APPLE_ROOT_CA_G3_FINGERPRINT) {
    throw new ConfigurationError(`APPLE_ROOT_CERTIFICATE_FILE: ${path} is not Apple Root CA - G3`);
  }
  return createAppleVerifier({ rootCertificate: certificate.raw, appAppleId, enableOnlineChecks: true });
}

function configureGoogle({ GOOGLE_SERVICE_ACCOUNT_FILE: path }: Environment): ReceiptVerifier | undefined {
  if (path === undefined) return undefined;
  const authClient = parseCredentialFile('GOOGLE_SERVICE_ACCOUNT_FILE', path, (content) => {
    const { client_email: email, private_key: key } = serviceAccountSchema.parse(JSON.parse(content.toString()));
    createPrivateKey(key); // Throws for a malformed key, at startup instead of at the first sign-in.
    return new auth.JWT({ email, key, scopes: [GOOGLE_SCOPE] });
  });
  return createGoogleVerifier({ authClient });
}

/** Creates the verifier of each configured store. At least one is required. */
export function createStoreVerifiers(environment: Environment): ReceiptVerifiers {
  const verifiers = { apple: configureApple(environment), google: configureGoogle(environment) };
  if (!verifiers.apple && !verifiers.google) {
    throw new ConfigurationError(
      'No store is configured. Set APPLE_APP_ID and APPLE_ROOT_CERTIFICATE_FILE, GOOGLE_SERVICE_ACCOUNT_FILE, or all three',
    );
  }
  return verifiers;
}
