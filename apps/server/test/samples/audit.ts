import { addImport } from "../support/builders";

async function addImportKey(api) {
  return { kind: "imports", recordId: await addImport(api) };
}

async function addImportEvent(api) {
  const key = await addImportKey(api);
  const [event] = (await api.listHistory(key)).items;
  return { ...key, eventId: event.id };
}

export const auditSamples = {
  listActivity: () => ({}),
  listActivityChanges: async (api) => ({ eventId: (await addImportEvent(api)).eventId }),
  getActivityOptions: addImportKey,
  listActivityRecords: async (api) => ({ kind: (await addImportKey(api)).kind }),
  listHistory: addImportKey,
  listHistoryChanges: addImportEvent,
};
