// The bridge's identity and its paired phones, in a file private to the user.
// It is read on each use, because the CLI edits it from another process.

import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { derivePhoneId } from '@nodkin/shared';
import * as z from 'zod';

import { readOptionalFile, writePrivateFile } from '../../helpers/files';
import { parseJson } from '../../helpers/json';
import { getStateDirectory, type Environment } from '../../paths';

const FORMAT_VERSION = 1;

const pairedPhoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  pairToken: z.string().min(1),
  pairedAt: z.iso.datetime(),
});

const pairingFileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  bridgeId: z.string().min(1),
  phones: z.array(pairedPhoneSchema),
});

export type PairedPhone = z.infer<typeof pairedPhoneSchema>;
type PairingFile = z.infer<typeof pairingFileSchema>;
export type PairingStore = ReturnType<typeof openPairingStore>;

export function openPairingStore(environment: Environment) {
  const path = join(getStateDirectory(environment), 'pairings.json');

  function readPairingFile(): PairingFile | null {
    const content = readOptionalFile(path);
    if (content === null) return null;
    const result = pairingFileSchema.safeParse(parseJson(content.toString()));
    if (result.success) return result.data;
    throw new Error(
      `${path} is damaged, or was written by a newer bridge. Update the bridge, or delete the file and pair again.`
    );
  }

  const storedFile = readPairingFile();
  const bridgeId = storedFile?.bridgeId ?? randomUUID();
  const listPhones = () => readPairingFile()?.phones ?? [];

  function writePhones(phones: PairedPhone[]) {
    const file: PairingFile = { version: FORMAT_VERSION, bridgeId, phones };
    writePrivateFile(path, `${JSON.stringify(file, null, 2)}\n`);
  }

  if (storedFile === null) writePhones([]);

  return {
    bridgeId,
    listPhones,
    findPhone: (phoneId: string) =>
      listPhones().find(phone => phone.id === phoneId),

    addPhone(pairToken: string, name: string): PairedPhone {
      const phone = {
        id: derivePhoneId(pairToken),
        // The name is printed, so it must not carry terminal escape sequences.
        name: name.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '').trim() || 'Phone',
        pairToken,
        pairedAt: new Date().toISOString(),
      };
      writePhones([...listPhones(), phone]);
      return phone;
    },

    removePhone(phoneId: string) {
      writePhones(listPhones().filter(phone => phone.id !== phoneId));
    },
  };
}
