import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

/** Instantiates the module synchronously, so that loading needs no real time under fake timers. */
export function loadSqlJs() {
  return initSqlJs({
    instantiateWasm(imports, onInstantiated) {
      const binary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
      const instance = new WebAssembly.Instance(new WebAssembly.Module(binary), imports);
      onInstantiated(instance);
      return instance.exports;
    },
  });
}
