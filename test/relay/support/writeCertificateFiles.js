import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import forge from 'node-forge';
import { createTemporaryDirectory } from './createTemporaryDirectory.js';

const IP_ADDRESS_NAME_TYPE = 7;
const VALIDITY_MS = 60 * 60 * 1000;

function createSelfSignedCertificate() {
  const { publicKey, privateKey } = forge.pki.rsa.generateKeyPair(2048);
  const certificate = forge.pki.createCertificate();
  const subject = [{ name: 'commonName', value: '127.0.0.1' }];
  certificate.publicKey = publicKey;
  certificate.validity.notAfter = new Date(Date.now() + VALIDITY_MS);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }]);
  certificate.sign(privateKey, forge.md.sha256.create());
  return { certificatePem: forge.pki.certificateToPem(certificate), keyPem: forge.pki.privateKeyToPem(privateKey) };
}

const CERTIFICATE = createSelfSignedCertificate();

/** Writes a certificate for 127.0.0.1 and a key, by default its own. Returns the variables that name the files. */
export function writeCertificateFiles(testContext, { keyPem = CERTIFICATE.keyPem } = {}) {
  const directory = createTemporaryDirectory();
  testContext.after(() => rmSync(directory, { recursive: true }));
  const environment = {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
  writeFileSync(environment.TLS_CERT_FILE, CERTIFICATE.certificatePem);
  writeFileSync(environment.TLS_KEY_FILE, keyPem);
  return environment;
}
