// Control of the screen's idle timeout.

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}
