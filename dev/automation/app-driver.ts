import type { FrameLocator, Locator, Page } from 'playwright-core';
import type { SystemPrompt, SystemSimulator } from '../services/sandbox-types';

type Name = string | RegExp;

/** Operates the app's screens as a user does: by role and by visible English text. */
export class AppDriver {
  constructor(private readonly root: Page | FrameLocator) {}

  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.root.getByRole(role, { name, exact: true });
  }

  async waitForText(text: Name): Promise<void> {
    await this.root.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async tapButton(name: Name): Promise<void> {
    await this.getControl('button', name).click();
  }

  /** For a sheet whose button has the same name as the one that opened it. */
  async tapSheetButton(name: string): Promise<void> {
    await this.root.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async tapSegment(name: Name): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async pickOption(pickerName: string, label: string): Promise<void> {
    await this.getControl('combobox', pickerName).selectOption({ label });
  }

  async selectItems(fileStems: readonly string[]): Promise<void> {
    for (const fileStem of fileStems) {
      await this.root.getByRole('checkbox', { name: `${fileStem},` }).click();
    }
  }

  async openCompressSettings(fileStems: readonly string[]): Promise<void> {
    await this.selectItems(fileStems);
    await this.tapButton(/^Compress \(/);
  }

  /** From the compress settings to a running queue. */
  async startQueue(mode: 'Compare first' | 'Compress and save'): Promise<void> {
    await this.tapButton('Add to queue');
    await this.tapSegment(mode);
    await this.tapButton('Start');
  }

  async waitUntilQueueFinished(): Promise<void> {
    await this.getControl('heading', 'Finished').waitFor({ timeout: 240_000 });
  }

  /** From the library to a finished queue whose copies are saved. */
  async compressAndSave(fileStems: readonly string[]): Promise<void> {
    await this.openCompressSettings(fileStems);
    await this.startQueue('Compress and save');
    await this.waitUntilQueueFinished();
  }

  /** From Review to the system's prompt. */
  async requestDeletion(): Promise<void> {
    await this.tapButton(/^Delete originals \([1-9]/);
    await this.tapButton(/^Delete \d+ originals?$/);
  }
}

export function waitForPrompt(system: SystemSimulator, type: SystemPrompt['type']): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = system.subscribe(checkPrompt);
    function checkPrompt({ prompt }: { prompt: SystemPrompt | null }): void {
      if (prompt?.type === type) {
        unsubscribe();
        resolve();
      }
    }
    void system.getState().then(checkPrompt);
  });
}
