import { generateKeyPairSync, sign } from 'node:crypto';
import jsrsasign from 'jsrsasign';

const INTERMEDIATE_EXTENSION = '1.2.840.113635.100.6.2.1';
const LEAF_EXTENSION = '1.2.840.113635.100.6.11.1';

interface Issuer {
  name: string;
  privateKey: string;
}

function issueCertificate(name: string, extensions: object[], issuer?: Issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Generates a chain with the structure and extensions of the App Store's. */
export function createCertificateChain(ocspUrl?: string) {
  const authority = { extname: 'basicConstraints', cA: true };
  const createExtensions = (oid: string) => [
    { extname: oid, extn: { null: '' } },
    ...(ocspUrl ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] }] : []),
  ];
  const root = issueCertificate('Test Root', [authority]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [authority, ...createExtensions(INTERMEDIATE_EXTENSION)],
    root,
  );
  const leaf = issueCertificate('Test Leaf', createExtensions(LEAF_EXTENSION), intermediate);

  /** Signs a valid Plus transaction, changed by `overrides`. */
  function signTransaction(overrides: object = {}): string {
    const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) };
    const payload = {
      bundleId: 'app.chatterdex',
      productId: 'app.chatterdex.plus',
      environment: 'Production',
      transactionId: '1000',
      originalTransactionId: '1000',
      signedDate: Date.now(),
      ...overrides,
    };
    const content = `${encodeSegment(header)}.${encodeSegment(payload)}`;
    const signature = sign('sha256', Buffer.from(content), { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate: root.der, signTransaction };
}
