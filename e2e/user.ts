import type { FileChooser, Locator, Page } from 'playwright-core';
import { LIMITS } from '@/discovery/input';
import { t } from '@/i18n';

type Role = Parameters<Page['getByRole']>[0];
type Words = string | RegExp;

/** So that a busy machine does not pass for a silent device. */
export const PATIENT_TIMEOUT = String(LIMITS.timeoutMs.max);

const escaped = (text: string): string => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

export const startingWith = (text: string): RegExp => new RegExp(`^${escaped(text)}`);
export const containing = (text: string): RegExp => new RegExp(escaped(text));

/** How a model's row is labelled, up to the model's name. */
export const modelLabel = (id: number): string => t.device.modelRow(id, '');

/** Works the app by touch, finding things as a screen reader names them. */
export class User {
  constructor(readonly page: Page) {}

  control(name: Words, role: Role = 'button'): Locator {
    return this.onTop(this.page.getByRole(role, { name, exact: true }));
  }

  text(words: Words): Locator {
    return this.onTop(this.page.getByText(words, { exact: true }));
  }

  tap(name: Words, role?: Role): Promise<void> {
    return this.control(name, role).tap();
  }

  fill(label: Words, text: string): Promise<void> {
    return this.control(label, 'textbox').fill(text);
  }

  see(words: Words): Promise<void> {
    return this.text(words).waitFor();
  }

  /** The overview's cards push the rest of Device Detail down as they arrive, from under a tap. */
  seeWholeOverview(): Promise<void> {
    return this.control(startingWith('Trend'), 'img').waitFor();
  }

  back(): Promise<void> {
    return this.tap(t.common.back);
  }

  /** Where to touch a control, once it has stopped moving and nothing covers it. */
  async aim(name: Words, role?: Role): Promise<{ x: number; y: number }> {
    const isAsked = await this.dialog.isVisible();
    const control = isAsked ? this.choice(name) : this.control(name, role);
    await control.tap({ trial: true });
    const box = await control.boundingBox();
    if (!box) throw new Error(`${name} is not on screen`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async enterAddress(host: string): Promise<void> {
    await this.fill(t.fields.host, host);
    if (!(await this.control(t.fields.timeoutMs, 'textbox').isVisible()))
      await this.tap(new RegExp(t.home.settings('\\d+', '\\d+')));
    await this.fill(t.fields.timeoutMs, PATIENT_TIMEOUT);
  }

  async connect(host: string): Promise<void> {
    await this.enterAddress(host);
    await this.tap(t.home.connect);
  }

  openSaved(host: string): Promise<void> {
    return this.tap(containing(`${host}:`));
  }

  openModel(id: number): Promise<void> {
    return this.tap(startingWith(modelLabel(id)));
  }

  /** Fills in the write dialog, as far as its question. */
  async askToWrite(value: string): Promise<void> {
    await this.fill(startingWith(t.write.newValue('')), value);
    await this.tap(t.write.write);
    await this.dialog.waitFor();
  }

  answer(name: string): Promise<void> {
    return this.choice(name).tap();
  }

  async openPicker(button: string = t.models.import): Promise<FileChooser> {
    const [picker] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    return picker;
  }

  async importModel(model: unknown): Promise<void> {
    const buffer = Buffer.from(JSON.stringify(model));
    const picker = await this.openPicker();
    await picker.setFiles({ name: 'model.json', mimeType: 'application/json', buffer });
  }

  private get dialog(): Locator {
    return this.page.getByRole('alertdialog');
  }

  private choice(name: Words): Locator {
    return this.dialog.getByRole('button', { name, exact: true });
  }

  /** The screens beneath the top one stay in the page, marked inert. */
  private onTop(matches: Locator): Locator {
    return matches.and(this.page.locator(':not([inert] *):visible')).first();
  }
}
