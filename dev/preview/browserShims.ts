/** Supplies the React Native APIs that the app and its libraries call and react-native-web lacks. */
import { Animated, Appearance, BackHandler, TextInput } from 'react-native';

// The bottom sheet identifies its text inputs through these two.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.querySelector('input:focus'),
});
Object.assign(HTMLInputElement.prototype, {
  getScrollableNode() {
    return this;
  },
});

// Focusing an input in a sheet that is still off screen would scroll the sheet's container.
Object.assign(HTMLInputElement.prototype, {
  focus(this: HTMLInputElement) {
    const preventScroll = this.closest('[role="dialog"]') !== null;
    HTMLElement.prototype.focus.call(this, { preventScroll });
  },
});

// A page has no system dialogs or keyboard to give the app's color scheme to.
Object.assign(Appearance, { setColorScheme: () => undefined });

// A browser has no native animation driver, and the segmented control asks for it.
const createTiming = Animated.timing;
const createScriptedTiming: typeof createTiming = (value, config) =>
  createTiming(value, { ...config, useNativeDriver: false });
Object.assign(Animated, { timing: createScriptedTiming });

// The Escape key stands in for Android's back button. The newest listener runs first.
let backListeners: (() => boolean | null | undefined)[] = [];
Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: (typeof backListeners)[number]) {
    backListeners = [listener, ...backListeners];
    return {
      remove() {
        backListeners = backListeners.filter((candidate) => candidate !== listener);
      },
    };
  },
});
window.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') {
    backListeners.some((listener) => listener());
  }
});

// A phone also calls onLayout for a view that only moved, and FlatList's row offsets depend on it.
window.ResizeObserver = class extends ResizeObserver {
  private readonly heightsByTarget = new WeakMap<Element, number>();

  constructor(callback: ResizeObserverCallback) {
    super((entries, observer) => {
      callback(entries, observer);
      this.reportMovedSiblings(entries);
    });
  }

  private reportMovedSiblings(entries: ResizeObserverEntry[]): void {
    const siblings = new Set<Element>();
    for (const { target, contentRect } of entries) {
      if ((this.heightsByTarget.get(target) ?? contentRect.height) !== contentRect.height) {
        for (let next = target.nextElementSibling; next; next = next.nextElementSibling) {
          siblings.add(next);
        }
      }
      this.heightsByTarget.set(target, contentRect.height);
    }
    for (const sibling of [...siblings].filter((element) => this.heightsByTarget.has(element))) {
      // A new observation always reports its target once.
      requestAnimationFrame(() => {
        this.unobserve(sibling);
        this.observe(sibling);
      });
    }
  }
};
