import type { Locator, Page } from '@playwright/test';

import { AppDriver } from '../../e2e/app/support/appDriver';
import { getBounds, getSlider, waitForSheetToClose } from '../../e2e/app/support/playerSteps';
import type { ScenarioAdapters } from '../simulation/scenarios';
import type { TestPeer } from '../testPeer/testPeer';

declare global {
  /** Set by dev/index.ts in a page that runs a scenario. */
  var scenario: ScenarioAdapters;
}

type Role = Parameters<Page['getByRole']>[0];

export class ScreenshotDriver extends AppDriver {
  scrollTarget: Locator | undefined;

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  pressControl(name: string | RegExp, role?: Role): Promise<void> {
    return this.getControl(name, role).click();
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden=true] *)')).first();
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getText(text).waitFor();
  }

  /** A new layout restarts the window's stream, and its first picture arrives in many frames. */
  async waitForWindowTiles(): Promise<void> {
    await this.page.waitForFunction(() => {
      const picture = document.querySelector('[aria-label^="Window of"]');
      const [pictureArea = 0, ...tileAreas] = (picture ? [picture, ...picture.querySelectorAll('img')] : [])
        .map((element) => element.getBoundingClientRect())
        .map(({ width, height }) => Math.ceil(width * height));
      return tileAreas.reduce((sum, area) => sum + area, 0) >= pictureArea;
    });
  }

  /** Keeps `text` at the top of its scroll view on every display of the current state. */
  async scrollToText(text: string | RegExp): Promise<void> {
    this.scrollTarget = this.getText(text);
    await this.scrollTarget.waitFor();
  }

  /** Runs `action` in the page on the simulated device `deviceName`. It cannot use the caller's variables. */
  async changePeer(deviceName: string, action: (peer: TestPeer) => unknown): Promise<void> {
    const peer = await this.page.evaluateHandle(
      (name) => scenario.peers.filter((candidate) => candidate.getDevice().name === name)[0],
      deviceName,
    );
    await peer.evaluate(action);
  }

  /** `position` is in 0..1. */
  async setSlider(name: string, position: number): Promise<void> {
    const slider = getSlider(this.page, name).last();
    const { width, height } = await getBounds(slider);
    await slider.click({ position: { x: width * position, y: height / 2 } });
  }

  async closeSheet(): Promise<void> {
    await this.page.getByLabel('Close sheet').last().dispatchEvent('click');
    await waitForSheetToClose(this.page);
  }

  async closeToast(): Promise<void> {
    await this.page.getByRole('status').last().click();
  }

  async searchPlugins(query: string): Promise<void> {
    await this.openTab('Plugins');
    await this.page.getByRole('searchbox').fill(query);
  }

  async choosePlugin(name: string): Promise<void> {
    await this.searchPlugins(name);
    await this.pressControl(new RegExp(`^${name}`));
  }

  async openPlugin(name: string): Promise<void> {
    await this.choosePlugin(name);
    await this.waitForPlayer();
  }

  async holdChord(noteNames: string[]): Promise<void> {
    await this.pressControl('Hold', 'switch');
    for (const noteName of noteNames) {
      await this.pressKey(noteName);
      await this.releaseKey();
    }
  }

  /** Holds the button `name` until `result` is visible. */
  async longPressButton(name: string | RegExp, result: Locator): Promise<void> {
    await this.getControl(name).hover();
    await this.page.mouse.down();
    await result.waitFor();
    await this.page.mouse.up();
  }

  saveSnapshot(slotNumber: number): Promise<void> {
    const filledSlot = this.getControl(new RegExp(`^Snapshot ${slotNumber}(?!, empty)`));
    return this.longPressButton(`Snapshot ${slotNumber}, empty`, filledSlot);
  }
}
