/** Records what the users did, independently of the sync engine. Each edit has a unique name. */
export function createEditModel() {
  const savedNames = [];
  const replacedNames = new Set();
  const replacedEditIds = new Set();

  return {
    createName: () => {
      savedNames.push(`Edit ${savedNames.length}`);
      return savedNames.at(-1);
    },

    /** The app refused the save with a message, so the user does not expect to find it. */
    recordRejection: (name) => replacedNames.add(name),

    /** A user knowingly replaces only the name in the copy that they opened. */
    recordReplacement: (device, openedRecord) => {
      const currentRecord = device.records.localVault.findRecord('document', openedRecord.id);
      const isOwnEdit = currentRecord?.deviceId === device.vaultSession.deviceId;
      replacedNames.add(openedRecord.name);
      replacedEditIds.add((isOwnEdit ? currentRecord : openedRecord).editId);
    },

    /** Returns the edits that no user replaced and that are neither a record nor a conflict. */
    listLostEdits: (device) => {
      const visibleNames = [...device.listDocumentNames(), ...device.listConflictNames()];
      return savedNames.filter((name) => !replacedNames.has(name) && !visibleNames.includes(name));
    },

    /** Returns the documents that show a version which a user had deleted or replaced. */
    listRevertedDocuments: (device) =>
      device.records.documents.filter(({ editId }) => replacedEditIds.has(editId)),
  };
}
