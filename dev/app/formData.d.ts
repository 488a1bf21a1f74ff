// The browser's types, which the preview needs, lack React Native's file part.
interface FormData {
  append(
    name: string,
    part: import('../../src/services/pickers').FilePart,
  ): void;
}
