import { createStore } from 'zustand/vanilla';

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export function createToastStore() {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

  return {
    ...store,
    showToast: (text: string, action?: Toast['action']) =>
      store.setState({ toast: { text, action } }),
    hideToast: () => store.setState({ toast: null }),
  };
}
