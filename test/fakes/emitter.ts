export function createEmitter<Value>() {
  const handlers = new Set<(value: Value) => void>();
  return {
    subscribe(handler: (value: Value) => void) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    emit(value: Value) {
      handlers.forEach(handler => handler(value));
    },
  };
}
