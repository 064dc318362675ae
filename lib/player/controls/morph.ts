import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Parameter, ParameterSpan, Sound } from '@lib/api/types.gen';
import { clampValue, quantizeValue } from '@lib/parameters/range';

import type { PlayerSession } from '../playerSession';
import { getParameterKey } from '../session/instanceTable';
import { findInstance, subscribeToInstances } from './parameterReference';
import type { MorphState } from './records';
import type { SnapshotsState } from './snapshots';

/** Audio waits behind each task, and this many changes take about 2 ms on Hermes. */
export const MAX_CHANGES_PER_TASK = 200;
/** Limits the remaining changes to about 700 kB/s, so that no backlog forms on the link or in the host. */
const CONTINUATION_DELAY_MS = 16;

interface MorphSpan extends ParameterSpan {
  parameter: Parameter;
  /** The values at evenly spaced positions: the two ends, or the host's curve for a normalized parameter. */
  values: number[];
}

/** Morphs between two snapshots. `aSlot` and `bSlot` are always filled slots, so both are set exactly when it can. */
export class Morph {
  readonly store: StoreApi<MorphState>;
  /** The parameters that both snapshots have. Undefined until the next move. */
  private spans: MorphSpan[] | undefined;
  /** The spans of the latest move, which has finished when `spanCursor` reaches `endCursor`. */
  private movingSpans: MorphSpan[] = [];
  /** Each move continues where the previous one stopped, so that a drag reaches every parameter. */
  private spanCursor = 0;
  private endCursor = 0;
  /** The parameters that the player has set since the latest move. The rest of that move skips them. */
  private readonly editedKeys = new Set<number>();
  private isSettingParameters = false;
  private continuationTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: PlayerSession,
    private readonly snapshotsStore: StoreApi<SnapshotsState>,
    state: MorphState,
  ) {
    this.store = createStore(() => state);
    this.selectSlots(state);
    snapshotsStore.subscribe(({ slots }, previous) => {
      if (slots !== previous.slots) {
        this.selectSlots(this.store.getState());
      }
    });
    subscribeToInstances(session, () => (this.spans = undefined));
    session.on('parameters', (changes, origin) => {
      if (origin === 'player' && !this.isSettingParameters) {
        changes.forEach((change) => this.editedKeys.add(getParameterKey(change)));
      }
    });
    session.on('snapshotSaveStart', () => this.finishMove());
    session.on('stateLoadStart', () => this.cancelMove());
  }

  /** Choosing the other end's slot swaps the two. */
  setEndSlot(end: 'a' | 'b', slot: number): void {
    const { aSlot, bSlot } = this.store.getState();
    if (end === 'a') {
      this.selectSlots({ aSlot: slot, bSlot: slot === bSlot ? aSlot : bSlot });
    } else {
      this.selectSlots({ aSlot: slot === aSlot ? bSlot : aSlot, bSlot: slot });
    }
  }

  /** Sets each parameter that both snapshots have to A + position × (B − A). */
  setPosition(position: number): void {
    this.store.setState({ position: clampValue(position, { min: 0, max: 1 }) });
    if (this.spans === undefined) {
      this.spans = this.listSpans();
      void this.loadCurves(this.spans);
    }
    this.editedKeys.clear();
    this.startMove(this.spans);
  }

  /** Applies the remaining changes of the latest move in this task. */
  finishMove(): void {
    this.continueMove(Infinity);
  }

  /** Replaces an end that is unset or empty by the first unused filled slot. */
  private selectSlots(choice: Pick<MorphState, 'aSlot' | 'bSlot'>): void {
    const filledSlots = this.snapshotsStore.getState().slots.flatMap((snapshot, slot) => (snapshot ? [slot] : []));
    const unusedSlots = filledSlots.filter((slot) => slot !== choice.aSlot && slot !== choice.bSlot);
    const aSlot = filledSlots.find((slot) => slot === choice.aSlot) ?? unusedSlots.shift();
    const bSlot = filledSlots.find((slot) => slot === choice.bSlot) ?? unusedSlots.shift();
    this.spans = undefined;
    this.store.setState({ aSlot, bSlot });
  }

  private getSounds(slot: number | undefined): Sound[] {
    return slot === undefined ? [] : (this.snapshotsStore.getState().slots[slot]?.sounds ?? []);
  }

  private listSpans(): MorphSpan[] {
    const { aSlot, bSlot } = this.store.getState();
    return this.getSounds(aSlot).flatMap((startSound) => {
      const instance = findInstance(this.session, startSound);
      const endSound = this.getSounds(bSlot).find((sound) => findInstance(this.session, sound) === instance);
      if (instance === undefined || endSound === undefined) {
        return [];
      }
      return instance.parameters
        .filter(({ id }) => id in startSound.values && id in endSound.values)
        .map((parameter) => {
          const startValue = startSound.values[parameter.id];
          const endValue = endSound.values[parameter.id];
          const values = [startValue, endValue];
          return { instanceId: instance.instanceId, index: parameter.index, startValue, endValue, parameter, values };
        });
    });
  }

  /** A parameter with the plugin's own text morphs in its displayed unit, which only the host can work out. */
  private async loadCurves(spans: MorphSpan[]): Promise<void> {
    const textSpans = spans.filter(
      ({ parameter, startValue, endValue }) =>
        parameter.display !== undefined && parameter.kind === 'continuous' && startValue !== endValue,
    );
    if (textSpans.length === 0) {
      return;
    }
    const request = textSpans.map(({ instanceId, index, startValue, endValue }) => ({
      instanceId,
      index,
      startValue,
      endValue,
    }));
    const curves = await this.session.getParameterCurves(request).catch(() => undefined);
    if (this.spans !== spans) {
      return;
    }
    if (curves === undefined) {
      // The session is reconnecting. The next move asks again.
      this.spans = undefined;
      return;
    }
    const valuesByAddress = new Map(curves.map((curve) => [getParameterKey(curve), curve.values]));
    for (const span of textSpans) {
      span.values = valuesByAddress.get(getParameterKey(span)) ?? span.values;
    }
    this.startMove(spans);
  }

  private startMove(spans: MorphSpan[]): void {
    this.movingSpans = spans;
    this.endCursor = this.spanCursor + spans.length;
    this.continueMove(MAX_CHANGES_PER_TASK);
  }

  /** Also discards the curves that are still being loaded, which would start the move again. */
  private cancelMove(): void {
    this.endCursor = this.spanCursor;
    this.spans = undefined;
  }

  private continueMove(maxChangeCount: number): void {
    clearTimeout(this.continuationTimer);
    const { position } = this.store.getState();
    const changes = [];
    while (this.spanCursor < this.endCursor && changes.length < maxChangeCount) {
      const span = this.movingSpans[this.spanCursor++ % this.movingSpans.length];
      const { instanceId, index, startValue, endValue, parameter, values } = span;
      const value =
        startValue === endValue ? startValue : quantizeValue(parameter, interpolateValues(values, position));
      if (value !== this.session.getParameter(span)?.value && !this.editedKeys.has(getParameterKey(span))) {
        changes.push({ instanceId, index, value });
      }
    }
    this.isSettingParameters = true;
    this.session.setParameters(changes);
    this.isSettingParameters = false;
    if (this.spanCursor < this.endCursor) {
      this.continuationTimer = setTimeout(() => this.continueMove(maxChangeCount), CONTINUATION_DELAY_MS);
    }
  }
}

function interpolateValues(values: number[], position: number): number {
  const exactIndex = position * (values.length - 1);
  const lowerIndex = Math.floor(exactIndex);
  return values[lowerIndex] + (exactIndex - lowerIndex) * (values[Math.ceil(exactIndex)] - values[lowerIndex]);
}
