import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { KJUR } from 'jsrsasign';

const AUTHORITY = { extname: 'basicConstraints', cA: true };
const appleMarker = oid => ({ extname: oid, extn: { null: '' } });

export function createKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issue(name, extensions, issuer?) {
  const { publicKey, privateKey } = createKeys();
  const pem = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

/** Signs as the App Store does, under a made-up root with a chain of the same shape. */
export function createAppleSigner() {
  const root = issue('Root', [AUTHORITY]);
  const middle = issue('Middle', [AUTHORITY, appleMarker('1.2.840.113635.100.6.2.1')], root);
  const leaf = issue('Leaf', [appleMarker('1.2.840.113635.100.6.11.1')], middle);
  const x5c = [leaf, middle, root].map(certificate => certificate.der.toString('base64'));
  const encode = value => Buffer.from(JSON.stringify(value)).toString('base64url');

  return {
    rootCertificate: root.der,
    sign(payload) {
      const input = `${encode({ alg: 'ES256', x5c })}.${encode(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
      return `${input}.${sign('sha256', Buffer.from(input), key).toString('base64url')}`;
    },
  };
}
