import { serializeBackup } from '../../src/domain/backup';
import { buildJournalEntry, buildRecipeList } from '../../test/builders/records';
import type { Device } from '../support/device';
import { buildBackupFile } from '../support/files';
import { scrollToTop } from '../support/gestures';
import { DEMO_RECORDS, LAUNCH_TIME, type Scenario } from './scenario';

const BACKUP_TEXT = serializeBackup(
  [...DEMO_RECORDS, buildRecipeList(), buildJournalEntry(), buildJournalEntry()],
  LAUNCH_TIME,
);

function chooseBackup(device: Device, text: string) {
  return device.chooseFile('Choose a backup file', buildBackupFile(text));
}

export const settingsScenarios: Scenario[] = [
  {
    name: 'settings',
    states: [
      {
        name: 'settings',
        text: 'Sync your devices',
        enter: (device) => device.selectTab('Settings'),
      },
      {
        name: 'settings-end',
        text: 'Your data',
        enter: (device) => scrollToTop(device.getButton('Privacy')),
      },
      {
        name: 'units',
        text: 'Ounces, cups and quarts',
        enter: (device) => device.pressButtons('Units'),
      },
      {
        name: 'moderation-notice',
        text: 'Please drink responsibly',
        enter: (device) => device.pressButtons('Done', 'Drinking responsibly'),
      },
      {
        name: 'about',
        text: 'Bibliography',
        enter: (device) => device.pressButtons('Continue', 'About Jorum'),
      },
      {
        name: 'privacy',
        text: 'No ads',
        enter: (device) => device.pressButtons('Back', 'Privacy'),
      },
      {
        name: 'backup',
        text: 'Save a copy',
        enter: (device) => device.pressButtons('Back', 'Backup'),
      },
      {
        name: 'backup-refusal',
        text: 'That backup is cut short',
        async enter(device) {
          await chooseBackup(device, BACKUP_TEXT.slice(0, -40));
          await scrollToTop(device.getAlert('Nothing was changed'));
        },
      },
      {
        name: 'backup-preview',
        text: '2 added',
        enter: (device) => chooseBackup(device, BACKUP_TEXT),
      },
      {
        name: 'backup-imported-toast',
        text: 'Backup imported',
        enter: (device) => device.pressButtons('Import'),
      },
      {
        name: 'backup-nothing-new',
        text: 'already has everything',
        enter: (device) => chooseBackup(device, BACKUP_TEXT),
      },
    ],
  },
];
