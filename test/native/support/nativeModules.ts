import { NativeModules } from 'react-native';

/** Stands in for a library's native half. Its JavaScript, imported afterwards, is the real one. */
export function provideNativeModule<Module extends object>(name: string, module: Module) {
  NativeModules[name] = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({}),
    ...module,
  };
  return module;
}
