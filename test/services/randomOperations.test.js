import fc from 'fast-check';
import { createFakeAnalyzer } from '../../dev/standIns/createFakeAnalyzer.js';
import { createServices } from '../../src/services/createServices.js';
import { createTestAdapters } from '../support/createTestAdapters.js';
import { buildCalcRecord } from '../support/recordBuilders.js';

// The model is a list of { id, title, status, pages }, where a page is the label of its image. A calculation has no
// status. Each operation changes the app and the model alike, and does nothing when no record suits it.

const STATUS_BY_RESPONSE = { deed: 'done', not_a_deed: 'done', malformed: 'failed', internal_error: 'failed' };

const isEditable = ({ status }) => status === 'draft' || status === 'failed';
const selectItem = (items, index) => items[index % items.length];

const OPERATIONS = {
  saveCalculation({ services, model }) {
    const id = services.adapters.createId();
    services.historyRepository.saveRecord(buildCalcRecord({ id, label: id }));
    model.push({ id, title: id, pages: [] });
  },

  async createDraft({ services, model }) {
    const id = services.adapters.createId();
    await services.draftEditor.pickPhotos(id);
    model.push({ id, title: '', status: 'draft', pages: ['image 1', 'image 2', 'image 3'] });
  },

  async rotateFirstPage({ services, model }, index) {
    const item = selectItem(model.filter(isEditable), index);
    if (!item) return;
    await services.draftEditor.rotatePage(item.id, services.historyRepository.getRecord(item.id).filePaths[0]);
    item.pages[0] += ' rotated';
    item.status = 'draft';
  },

  moveFirstPageToEnd({ services, model }, index) {
    const item = selectItem(model.filter(isEditable), index);
    if (!item) return;
    services.draftEditor.movePage(item.id, 0, item.pages.length - 1);
    item.pages.push(item.pages.shift());
    item.status = 'draft';
  },

  removeFirstPage({ services, model }, index) {
    const item = selectItem(model.filter(isEditable), index);
    if (!item) return;
    services.draftEditor.removeFile(item.id, services.historyRepository.getRecord(item.id).filePaths[0]);
    item.pages.shift();
    item.status = 'draft';
    if (item.pages.length === 0) model.splice(model.indexOf(item), 1);
  },

  async analyzeDraft({ services, model }, index) {
    const item = selectItem(model.filter(isEditable), index);
    if (!item) return;
    const responseName = selectItem(Object.keys(STATUS_BY_RESPONSE), index);
    Object.assign(services.adapters.deedAnalyzer, createFakeAnalyzer({ responseName }));
    await services.analysisRunner.startAnalysis(item.id);
    item.status = STATUS_BY_RESPONSE[responseName];
  },

  async killDuringAnalysis(state, index) {
    const { services, model } = state;
    const item = selectItem(model.filter(isEditable), index);
    if (!item) return;
    await new Promise((reportUpload) => {
      services.adapters.deedAnalyzer.analyzeDeed = () => new Promise(() => reportUpload());
      services.analysisRunner.startAnalysis(item.id);
    });
    state.services = createServices(services.adapters);
    item.status = 'draft';
  },

  async copyAnalysis({ services, model }, index) {
    const item = selectItem(
      model.filter(({ status }) => status === 'done'),
      index,
    );
    if (!item) return;
    const id = await services.draftEditor.copyToNewDraft(item.id);
    model.push({ id, title: '', status: 'draft', pages: [...item.pages] });
  },

  deleteRecord({ services, model }, index) {
    const item = selectItem(model, index);
    if (!item) return;
    services.historyRepository.deleteRecord(item.id);
    model.splice(model.indexOf(item), 1);
  },

  deleteAllRecords({ services, model }) {
    services.historyRepository.deleteAllRecords();
    model.splice(0);
  },

  restartApp(state) {
    state.services = createServices(state.services.adapters);
  },

  restartWithoutIndex(state) {
    const { historyStore } = state.services.adapters;
    for (const key of historyStore.listKeys()) {
      if (key.startsWith('index')) historyStore.removeKey(key);
    }
    state.services = createServices(state.services.adapters);
  },
};

function readItems({ historyRepository, adapters }) {
  return historyRepository.listEntries().map(({ id, title, overview }) => {
    const { filePaths = [] } = historyRepository.getRecord(id);
    const readPage = (filePath) => adapters.device.disk.readFile(adapters.fileStore.getFileUri(id, filePath)).content;
    return { id, title, status: overview.status, pages: filePaths.map(readPage) };
  });
}

test('the history and its files equal the model after any sequence of operations and restarts', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(50));

  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
    const state = { services: createServices(createTestAdapters()), model: [] };
    for (const [operationName, index] of steps) {
      await OPERATIONS[operationName](state, index);

      expect(new Set(readItems(state.services))).toEqual(new Set(state.model));
      expect(state.services.adapters.device.disk.listStoredPaths()).toHaveLength(
        state.model.flatMap((item) => item.pages).length,
      );
    }
  });

  await fc.assert(property, { seed: 16, numRuns: 50 });
});
