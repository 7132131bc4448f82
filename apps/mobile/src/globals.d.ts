// React Native provides these globals, but its types do not declare them.
declare const performance: { now(): number };
declare function queueMicrotask(callback: () => void): void;
