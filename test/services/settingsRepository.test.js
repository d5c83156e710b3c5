import { createMemoryStore } from '../../dev/standIns/createMemoryStore.js';
import { createSettingsRepository } from '../../src/services/createSettingsRepository.js';

test('a fresh install has the specified defaults', () => {
  const repository = createSettingsRepository(createMemoryStore());

  expect(repository.getSettings()).toEqual({ kathaSqft: 720, kaniDecimal: 40, decimals: 3, consentedProvider: null });
});

test('absent settings are not reported as unreadable', () => {
  expect(createSettingsRepository(createMemoryStore()).isUnreadable()).toBe(false);
});

test('keeps a change after a restart', () => {
  const store = createMemoryStore();

  createSettingsRepository(store).updateSettings({ kathaSqft: 1440 });

  expect(createSettingsRepository(store).getSettings().kathaSqft).toBe(1440);
});

test('keeps the previous value when the write fails', () => {
  const store = createMemoryStore();
  const repository = createSettingsRepository(store);
  store.setString = () => {
    throw new Error('ENOSPC');
  };

  expect(() => repository.updateSettings({ decimals: 2 })).toThrow(
    expect.objectContaining({ errorCode: 'write_failed' }),
  );
  expect(repository.getSettings().decimals).toBe(3);
});

test('reports corrupt settings and leaves them stored', () => {
  const store = createMemoryStore({ settings: '{"kathaSqft":0}' });

  expect(createSettingsRepository(store).isUnreadable()).toBe(true);
  expect(store.getString('settings')).toBe('{"kathaSqft":0}');
});

test('refuses to overwrite the settings of a newer version', () => {
  const repository = createSettingsRepository(createMemoryStore({ schemaVersion: '2' }));

  expect(() => repository.updateSettings({ decimals: 2 })).toThrow(
    expect.objectContaining({ errorCode: 'newer_version' }),
  );
});
