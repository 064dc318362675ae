import { createStore } from 'zustand/vanilla';

import type { ParameterAddress, ParameterChange } from '@lib/api/types.gen';
import { convertPositionToValue, getTaper, quantizeValue } from '@lib/parameters/range';

import type { PlayerSession } from '../playerSession';
import { createReference, findParameter, requireParameter, subscribeToInstances } from './parameterReference';
import type { StoredXyPad } from './records';

export type XyAxis = 'x' | 'y';
type XyPadState = Record<XyAxis, ParameterAddress | undefined>;

/** Moves two parameters at once, each across its whole range. */
export class XyPad {
  readonly store = createStore<XyPadState>(() => ({ x: undefined, y: undefined }));

  constructor(
    private readonly session: PlayerSession,
    private references: StoredXyPad,
  ) {
    this.publishAddresses();
    subscribeToInstances(session, () => this.publishAddresses());
  }

  assignParameter(axis: XyAxis, address: ParameterAddress | undefined): void {
    this.references = { ...this.references, [axis]: address && createReference(this.session, address) };
    this.publishAddresses();
  }

  /** Both positions are in 0..1, and 1 is the parameter's maximum. */
  setPosition(xPosition: number, yPosition: number): void {
    this.session.setParameters([...this.listChanges('x', xPosition), ...this.listChanges('y', yPosition)]);
  }

  getStoredXyPad(): StoredXyPad {
    return this.references;
  }

  private listChanges(axis: XyAxis, position: number): ParameterChange[] {
    const address = this.store.getState()[axis];
    if (address === undefined) {
      return [];
    }
    const parameter = requireParameter(this.session, address);
    return [{ ...address, value: quantizeValue(parameter, convertPositionToValue(position, getTaper(parameter))) }];
  }

  private publishAddresses(): void {
    this.store.setState({ x: this.resolveAxis('x'), y: this.resolveAxis('y') });
  }

  private resolveAxis(axis: XyAxis): ParameterAddress | undefined {
    const reference = this.references[axis];
    const parameter = reference && findParameter(this.session, reference);
    return reference && parameter && { instanceId: reference.instanceId, index: parameter.index };
  }
}
