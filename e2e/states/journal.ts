import { buildJournalEntry, generateUuid } from '../../test/builders/records';
import { expect } from '../support/fixtures';
import { attachPhoto, openRecipe } from '../support/flows';
import { scrollToTop } from '../support/gestures';
import { DEMO_RECORDS, LAUNCH_TIME, type Scenario } from './scenario';

const LONGEST_TEXT = 'Steeped the peels overnight and strained them twice. '
  .repeat(40)
  .slice(0, 2000);

const longestEntry = buildJournalEntry({
  recipeId: 'punch:broadlands-temperance-punch',
  kind: 'made',
  text: LONGEST_TEXT,
  servings: 500,
  createdAt: LAUNCH_TIME.toISOString(),
});

/** Its photo is on another device. */
export const remotePhotoEntry = buildJournalEntry({
  recipeId: 'punch:glogg',
  text: 'On the porch, in the snow.',
  photoId: generateUuid(),
  createdAt: LAUNCH_TIME.toISOString(),
});

export const journalScenarios: Scenario[] = [
  {
    name: 'journal',
    states: [
      { name: 'journal', text: 'of 64 made', enter: (device) => device.selectTab('Journal') },
      {
        name: 'journal-no-results',
        text: 'No entries match',
        enter: (device) => device.fillSearch('zzz'),
      },
      {
        name: 'journal-recipe-picker',
        text: 'Filter by recipe',
        enter: (device) => device.pressButtons('Show all entries', 'All recipes'),
      },
      {
        name: 'journal-filtered',
        text: 'Office party',
        async enter(device) {
          await device.fillSearch('Fish-House');
          await device.pressButtons('Fish-House Punch');
        },
      },
      {
        name: 'journal-like-menu',
        text: 'Open the recipe',
        enter: (device) => device.pressButtons(/^Fish-House Punch, Liked/),
      },
      {
        name: 'journal-deleted-toast',
        text: 'Entry deleted',
        enter: (device) => device.pressButtons('Delete'),
      },
    ],
  },
  {
    name: 'entry form',
    launchOptions: { parameters: { camera: 'denied' } },
    states: [
      {
        name: 'entry-comment',
        text: 'New comment',
        async enter(device) {
          await openRecipe(device, 'Glasgow Punch');
          await device.pressButtons('Add a comment');
        },
      },
      {
        name: 'entry-blank',
        text: 'Write a comment or add a photo',
        enter: (device) => device.pressButtons('Save'),
      },
      {
        name: 'entry-made',
        text: 'Note (optional)',
        enter: (device) => device.pressButtons('Back', 'I made this'),
      },
      {
        name: 'entry-dated-back',
        text: 'Jan 2, 2027',
        async enter(device) {
          await device.pressButtons('Pick a date');
          await device.page.getByLabel('When').fill('2027-01-02');
          await device.pressButtons('Done');
        },
      },
      {
        name: 'entry-photo-sources',
        text: 'Take a photo',
        enter: (device) => device.pressButtons('Add a photo'),
      },
      {
        name: 'entry-camera-denied',
        text: 'Camera access is off',
        enter: (device) => device.pressButtons('Take a photo'),
      },
      {
        name: 'entry-photo',
        text: 'Replace',
        async enter(device) {
          await device.pressButtons('Not now');
          await device.toggleCheckboxes('Today');
          await device.pressButtons('Add a photo');
          await attachPhoto(device);
          await device.fillField('Note (optional)', 'Rubbed the limes on the sugar first.');
          await scrollToTop(device.getButton('Replace'));
        },
      },
      {
        name: 'entry-discard',
        text: 'Discard your changes?',
        enter: (device) => device.pressButtons('Back'),
      },
      {
        name: 'entry-saved-toast',
        text: 'Saved to your journal',
        async enter(device) {
          await device.pressButtons('Keep editing', 'Save');
          await scrollToTop(device.getHeading('Your journal'));
        },
      },
      {
        name: 'journal-photo',
        text: 'Rubbed the limes',
        async enter(device) {
          await device.pressButtons('Back');
          await device.selectTab('Journal');
        },
      },
      {
        name: 'photo-viewer',
        async enter(device) {
          await device.pressButtons('Open the photo');
          await expect(device.getButton('Back')).toBeVisible();
        },
      },
    ],
  },
  {
    name: 'longest entry',
    launchOptions: { records: [...DEMO_RECORDS, longestEntry] },
    states: [
      {
        name: 'journal-longest',
        text: 'served 500',
        enter: (device) => device.selectTab('Journal'),
      },
      {
        name: 'entry-longest',
        text: '2000 / 2000',
        enter: (device) => device.pressButtons('Broadlands Temperance Punch'),
      },
      {
        name: 'entry-errors',
        text: 'That’s 2001 characters',
        async enter(device) {
          await device.fillField('Note (optional)', `${LONGEST_TEXT}!`);
          await device.fillField('Servings', '501');
          await scrollToTop(device.getAlert('Enter a whole number'));
        },
      },
    ],
  },
  {
    name: 'photo placeholder',
    launchOptions: { records: [...DEMO_RECORDS, remotePhotoEntry] },
    states: [
      {
        name: 'journal-photo-placeholder',
        text: 'This photo isn’t on this device yet',
        enter: (device) => device.selectTab('Journal'),
      },
    ],
  },
];
