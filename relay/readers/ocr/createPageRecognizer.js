import { Piscina } from 'piscina';

export async function createPageRecognizer({ workerCount }) {
  const pool = new Piscina({
    filename: new URL('./recognitionWorker.js', import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
  });

  function recognizePages({ sourceType, files, pageCount }, { signal } = {}) {
    return Promise.all(
      Array.from({ length: pageCount }, (_, pageIndex) =>
        pool.run({ sourceType, file: files[sourceType === 'pdf' ? 0 : pageIndex], pageIndex }, { signal }),
      ),
    );
  }

  return { recognizePages, close: () => pool.destroy() };
}
