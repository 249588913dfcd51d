import type { Locator, Page } from '@playwright/test';

import type { Language } from '@/lib/core/settings';
import { getLocalizer } from '@/lib/i18n/localizer';
import type { MessageKey, Translate } from '@/lib/i18n/translator';
import type { ApiKey } from '@/types/consumption';

/** A Wednesday, after tomorrow's prices are published. */
const DEFAULT_TIME = '2027-01-13T15:20:00+02:00';

type Tab = 'prices' | 'compare' | 'package' | 'settings';

interface PackageInput {
  supplier?: string;
  fixedCents: string;
  contractEnd?: string;
}

/** Acts through the screens as a user does, by the labels of one language. */
export class AppDriver {
  readonly page: Page;
  readonly language: Language;
  readonly t: Translate;
  /** The app itself, without the dev panel. */
  readonly root: Locator;

  constructor(page: Page, language: Language = 'en') {
    this.page = page;
    this.language = language;
    this.t = getLocalizer(language).t;
    this.root = page.getByRole('main');
  }

  async openApp(query = '', time = DEFAULT_TIME): Promise<void> {
    await this.page.clock.setSystemTime(time);
    await this.page.goto(`/?${query}`);
  }

  async openAsNewUser(query = '', time = DEFAULT_TIME): Promise<void> {
    await this.openApp(query, time);
    await this.skipOnboarding();
  }

  async skipOnboarding(): Promise<void> {
    await this.pressButton('onboarding.continue');
    await this.pressButton('onboarding.continue');
    await this.pressButton('onboarding.skip');
  }

  getText(text: string | RegExp): Locator {
    return this.root.getByText(text).filter({ visible: true });
  }

  getRegion(key: MessageKey): Locator {
    return this.root.getByRole('region', { name: this.t(key), exact: true });
  }

  getHeading(key: MessageKey): Locator {
    return this.root.getByRole('heading', { name: this.t(key), exact: true });
  }

  getFigure(key: MessageKey, value: string): Locator {
    return this.root.getByRole('group', { name: `${this.t(key)}: ${value}`, exact: true });
  }

  getResultCards(): Locator {
    return this.root.getByTestId('result-card').filter({ visible: true });
  }

  /** Matches a button by its own label, or a row by its title. */
  getButton(key: MessageKey): Locator {
    const name = this.t(key);
    const row = this.root
      .getByRole('button')
      .filter({ has: this.page.getByText(name, { exact: true }) });
    return this.root.getByRole('button', { name, exact: true }).or(row);
  }

  getNotifications(list: 'scheduled' | 'delivered'): Locator {
    return this.page.getByRole('group', { name: `${list} notifications` }).getByRole('button');
  }

  pressButton(key: MessageKey): Promise<void> {
    return this.getButton(key).click();
  }

  pressPanelButton(name: string): Promise<void> {
    return this.page.getByRole('complementary').getByRole('button', { name }).click();
  }

  answerDialog(key: MessageKey): Promise<void> {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t(key) })
      .click();
  }

  openTab(tab: Tab): Promise<void> {
    return this.root.getByRole('tab', { name: this.t(`tabs.${tab}`) }).click();
  }

  selectChoice(name: string): Promise<void> {
    return this.root.getByRole('radio', { name }).first().click();
  }

  toggleSwitch(key: MessageKey): Promise<void> {
    return this.root.getByRole('switch', { name: this.t(key) }).click();
  }

  fillField(key: MessageKey, value: string): Promise<void> {
    return this.root.getByRole('textbox', { name: this.t(key) }).fill(value);
  }

  async fillDate(key: MessageKey, day: string): Promise<void> {
    const input = this.root.getByLabel(this.t(key), { exact: true });
    if (!(await input.isVisible())) {
      await this.root.getByRole('button', { name: this.t(key) }).click();
    }
    await input.fill(day);
  }

  async chooseFile(content: string | Buffer, name = 'consumption.csv'): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton('import.chooseFile'),
    ]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  async openImport(): Promise<void> {
    await this.openTab('compare');
    await this.pressButton('import.title');
  }

  async importFile(content: string | Buffer): Promise<void> {
    await this.openImport();
    await this.chooseFile(content);
    await this.pressButton('preview.confirm');
  }

  async submitPackageForm({
    supplier = 'Proovi Elekter',
    fixedCents,
    contractEnd,
  }: PackageInput): Promise<void> {
    await this.fillField('packageForm.supplier', supplier);
    await this.fillField('packageForm.fields.fixedCents', fixedCents);
    if (contractEnd) await this.fillDate('packageForm.contractEnd', contractEnd);
    await this.pressButton('common.save');
  }

  async setUpPackage(input: PackageInput): Promise<void> {
    await this.openTab('package');
    await this.pressButton('myPackage.setUp');
    await this.submitPackageForm(input);
  }

  chooseCatalogueEntry(name: string): Promise<void> {
    return this.root
      .getByRole('group', { name })
      .getByRole('button', { name: this.t('catalogue.choose') })
      .click();
  }

  async submitApiKey({ clientId, clientSecret }: ApiKey): Promise<void> {
    await this.fillField('apiKey.clientId', clientId);
    await this.fillField('apiKey.clientSecret', clientSecret);
    await this.pressButton('common.save');
  }
}
