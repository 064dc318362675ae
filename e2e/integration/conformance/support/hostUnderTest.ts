/** All that the suite knows about a host. Nothing in suite/ may depend on which host it is. */
export interface HostUnderTest {
  deviceId: string;
  /** On 127.0.0.1. */
  port: number;
  plugins: TestPlugins;
  takePairingCode(): Promise<string>;
  /** These two act as the host's owner. */
  stopSession(sessionId: string): Promise<void>;
  unpairPlayer(deviceId: string): Promise<void>;
  /** Stops hosting as at the end of the process. */
  shutDown(): Promise<void>;
  dispose(): Promise<void>;
}

export interface TestPlugins {
  /** A subtractive synth with presets, and a parameter `cutoff` in Hz. */
  synthId: string;
  /** A deterministic instrument that sounds from the frame of a note-on, with a parameter `level`. */
  exactInstrumentId: string;
  effectId: string;
  /** With these values the effect passes its input unchanged. */
  neutralEffectValues: Record<string, number>;
  /** With these values the effect is silent for at least a second. */
  silentEffectValues: Record<string, number>;
}
