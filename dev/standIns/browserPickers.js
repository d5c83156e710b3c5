function chooseFiles({ isMultiple }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: isMultiple });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const browserImagePicker = {
  async pickImages() {
    const files = await chooseFiles({ isMultiple: true });
    return files.map((file) => URL.createObjectURL(file));
  },
  getPendingImages: async () => [],
};

export const browserDocumentPicker = {
  async pickPdf() {
    const [file] = await chooseFiles({ isMultiple: false });
    return file ? { uri: URL.createObjectURL(file), byteCount: file.size } : null;
  },
};
