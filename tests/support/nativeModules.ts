import { TurboModuleRegistry } from 'react-native';

/** Puts stand-ins behind React Native's registry, so that a library's own JavaScript still runs. */
export function provideNativeModules(modules) {
  for (const method of ['get', 'getEnforcing']) {
    const real = TurboModuleRegistry[method];
    jest
      .spyOn(TurboModuleRegistry, method)
      .mockImplementation((name) => modules[name] ?? real(name));
  }
}
