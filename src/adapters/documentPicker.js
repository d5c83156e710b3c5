import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** iOS hands the picker its own copy in tmp/BUNDLE_ID-Inbox, which the library copies again and leaves. */
function deleteInboxCopies() {
  const inboxes = new Directory(Paths.document.parentDirectory, 'tmp')
    .list()
    .filter((entry) => entry.name.endsWith('-Inbox'));
  for (const copy of inboxes.flatMap((inbox) => inbox.list())) copy.delete();
}

/** Resolves with the { uri, byteCount } of a temporary copy, or with null when the user cancels. */
async function pickPdf() {
  const { canceled: isCancelled, assets } = await getDocumentAsync({
    type: 'application/pdf',
    copyToCacheDirectory: true,
  });
  if (isCancelled) return null;
  if (Platform.OS === 'ios') deleteInboxCopies();

  const [{ uri }] = assets;
  // An Android document provider need not report a size, so the copy is measured.
  return { uri, byteCount: new File(uri).size };
}

export const documentPicker = { pickPdf };
