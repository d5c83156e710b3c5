import { writeFileSync } from 'node:fs';
import path from 'node:path';
import forge from 'node-forge';
import { createTemporaryDirectory } from './createTemporaryDirectory.js';

const IP_ADDRESS_NAME_TYPE = 7;
const VALIDITY_MS = 60 * 60 * 1000;

/** Writes a new self-signed certificate for 127.0.0.1 and its key, and returns the variables that name them. */
export function writeCertificateFiles(testContext) {
  const { publicKey, privateKey } = forge.pki.rsa.generateKeyPair(2048);
  const certificate = forge.pki.createCertificate();
  const subject = [{ name: 'commonName', value: '127.0.0.1' }];
  certificate.publicKey = publicKey;
  certificate.validity.notAfter = new Date(Date.now() + VALIDITY_MS);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }]);
  certificate.sign(privateKey, forge.md.sha256.create());

  const directory = createTemporaryDirectory(testContext);
  const environment = {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
  writeFileSync(environment.TLS_CERT_FILE, forge.pki.certificateToPem(certificate));
  writeFileSync(environment.TLS_KEY_FILE, forge.pki.privateKeyToPem(privateKey));
  return environment;
}
