import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { getRecordId, type UserRecord } from '../../src/domain/records';
import { RECORD_KEY_PREFIX, serializeValue } from '../../src/services/storageFormat';
import { matchLabel } from '../../test/matchLabel';

/** On Metro's origin, where nothing answers unless a test mocks it. */
export const MOCK_API_PATH = '/mock-api';

export interface LaunchOptions {
  apiUrl?: string;
  isFirstRun?: boolean;
  records?: readonly UserRecord[];
  /** Raw `localStorage` entries. */
  storage?: Record<string, string>;
  /** Query parameters of the preview. */
  parameters?: Record<string, string>;
}

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type TabName = 'Recipes' | 'Can Make' | 'Inventory' | 'Lists' | 'Journal' | 'Settings';

/** A row's label lists its details after commas, so a string also matches the leading part. */
function toLabelPattern(label: string | RegExp): RegExp {
  return typeof label === 'string' ? matchLabel(label) : label;
}

/** One installation of the app, operated by role and label. */
export class Device {
  private readonly errors: string[] = [];
  private readonly allowedErrorPatterns: RegExp[] = [];

  constructor(
    readonly page: Page,
    private readonly baseUrl: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error')
        this.errors.push(`${message.text()} ${message.location().url}`);
    });
  }

  /** For an error that the test causes on purpose, such as Chromium's log of a failed request. */
  allowErrors(pattern: RegExp) {
    this.allowedErrorPatterns.push(pattern);
  }

  getUnexpectedErrors() {
    return this.errors.filter(
      (error) => !this.allowedErrorPatterns.some((pattern) => pattern.test(error)),
    );
  }

  async launchApp({ apiUrl, isFirstRun, records = [], storage, parameters }: LaunchOptions = {}) {
    const entries = {
      ...(!isFirstRun && { 'jorum/settings/v1/noticeSeen': 'true' }),
      ...Object.fromEntries(
        records.map((record) => [
          RECORD_KEY_PREFIX + getRecordId(record),
          serializeValue({ record, isPending: true }),
        ]),
      ),
      ...storage,
    };
    await this.page.addInitScript((initialEntries) => {
      // The script also runs on a reload, which must see what the app stored.
      if (localStorage.length === 0) Object.assign(localStorage, initialEntries);
    }, entries);
    const query = new URLSearchParams({
      api: apiUrl ?? this.baseUrl + MOCK_API_PATH,
      ...parameters,
    });
    await this.page.goto(`/preview.html?${query}`);
  }

  async restartApp() {
    await this.page.reload();
  }

  async setOffline(isOffline: boolean) {
    this.allowErrors(/net::ERR_INTERNET_DISCONNECTED/);
    await this.page.context().setOffline(isOffline);
  }

  getButton(label: string | RegExp) {
    return this.page.getByRole('button', { name: toLabelPattern(label) });
  }

  getCheckbox(label: string | RegExp) {
    return this.page.getByRole('checkbox', { name: toLabelPattern(label) });
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getAlert(text: string) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  /** Leaves out the inactive tabs and the screen behind a sheet, which stay in the document. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** The leading part of each label, such as the recipe's name on a card. */
  async readTitles(locator: Locator) {
    const labels = await locator.evaluateAll((elements) => elements.map((item) => item.ariaLabel));
    return labels.map((label) => label?.split(',')[0]);
  }

  async pressButtons(...labels: (string | RegExp)[]) {
    for (const label of labels) await this.getButton(label).click();
  }

  async toggleCheckboxes(...labels: (string | RegExp)[]) {
    for (const label of labels) await this.getCheckbox(label).click();
  }

  async selectRadio(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async selectOption(name: string, label: string) {
    await this.page.getByRole('combobox', { name }).selectOption({ label });
  }

  async selectTab(name: TabName) {
    await this.page.getByRole('tab', { name }).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  async fillField(name: string, text: string) {
    await this.getField(name).fill(text);
  }

  async fillSearch(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async chooseFile(buttonLabel: string, file: TestFile) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons(buttonLabel),
    ]);
    await chooser.setFiles(file);
  }

  /** The preview downloads what a phone would pass to the share sheet. */
  async readSharedFile(buttonLabel: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButtons(buttonLabel),
    ]);
    const text = await readFile(await download.path(), 'utf8');
    return { name: download.suggestedFilename(), text };
  }
}
