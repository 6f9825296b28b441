import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Providers } from '../app/context/Providers';
import '../app/locales/i18n';
import { RootNavigator } from '../app/navigation/RootNavigator';
import { localServices } from './localServices';

// Replies reach the screen within `settle`, and no timer to forget them outlives a test.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));
const QUERY_OPTIONS = { gcTime: Infinity };

/** Lets pending promises and the renders that they cause finish. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));

/** The whole app, or any `children`, on the local services and any that replace them. */
export async function renderApp({ services, children = <RootNavigator /> } = {}) {
  const view = render(
    <GestureHandlerRootView>
      <Providers services={{ ...localServices(), ...services }} queryOptions={QUERY_OPTIONS}>
        {children}
      </Providers>
    </GestureHandlerRootView>,
  );
  await settle();
  return view;
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}
