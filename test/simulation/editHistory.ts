import { getRecordId, type UserRecord } from '../../src/domain/records';

/** Each simulated edit appends its id to an unknown field, which so records what it was based on. */
export function getEditIds(record: UserRecord | undefined): number[] {
  return (record as { editIds?: number[] } | undefined)?.editIds ?? [];
}

interface ConfirmedEdit {
  recordId: string;
  /** The edit's ancestors, then its own id. */
  editIds: number[];
  deviceIndex: number;
  /** The user cleared the device that held the edit. */
  wasCleared: boolean;
  /** The user deleted the account afterwards. */
  wasAccountDeleted: boolean;
  /** Tombstones of the record that were purged after the edit. */
  purgedVersions: UserRecord[];
}

/** The oracle: finds edits that vanished without a conflict or a user's choice to explain it. */
export function createEditHistory() {
  const edits: ConfirmedEdit[] = [];
  const receivedEditIds = new Set<number | undefined>();

  function isDiscardedByUser(edit: ConfirmedEdit): boolean {
    return edit.wasCleared && (edit.wasAccountDeleted || !receivedEditIds.has(edit.editIds.at(-1)));
  }

  /** True when `version` is the edit, a descendant of it or a concurrent edit: no ancestor. */
  function supersedes(version: UserRecord | undefined, edit: ConfirmedEdit): boolean {
    const lastEditId = getEditIds(version).at(-1);
    return lastEditId !== undefined && !edit.editIds.slice(0, -1).includes(lastEditId);
  }

  return {
    countEdits: () => edits.length,
    addConfirmedEdit(recordId: string, editIds: number[], deviceIndex: number) {
      const flags = { wasCleared: false, wasAccountDeleted: false };
      edits.push({ recordId, editIds, deviceIndex, ...flags, purgedVersions: [] });
    },
    addReceivedRecords(records: UserRecord[]) {
      records.flatMap(getEditIds).forEach((editId) => receivedEditIds.add(editId));
    },
    addPurgedTombstones(tombstones: UserRecord[]) {
      for (const edit of edits) {
        edit.purgedVersions.push(...tombstones.filter((r) => getRecordId(r) === edit.recordId));
      }
    },
    markDeviceCleared(deviceIndex: number) {
      for (const edit of edits) edit.wasCleared ||= edit.deviceIndex === deviceIndex;
    },
    markAccountDeleted() {
      for (const edit of edits) edit.wasAccountDeleted = true;
    },
    findLostEdits(finalRecords: UserRecord[]): ConfirmedEdit[] {
      const finalRecordsById = new Map(finalRecords.map((record) => [getRecordId(record), record]));
      return edits.filter((edit) => {
        const versions = [finalRecordsById.get(edit.recordId), ...edit.purgedVersions];
        return !isDiscardedByUser(edit) && !versions.some((version) => supersedes(version, edit));
      });
    },
  };
}
