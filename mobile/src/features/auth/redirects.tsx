import { Redirect, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { createStore } from 'zustand';

/** The link that was opened while nobody was signed in. */
const deferredLinkStore = createStore<{ href: Href }>(() => ({ href: '/' }));

function isInternalHref(href: string): href is Extract<Href, string> {
  return href.startsWith('/') && !href.startsWith('//');
}

/** Opens Welcome. With `shouldDeferLink`, `ResumeRedirect` later returns to the current link. */
export function WelcomeRedirect({ shouldDeferLink }: { shouldDeferLink: boolean }): ReactElement {
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => {
    if (shouldDeferLink && isInternalHref(href)) deferredLinkStore.setState({ href });
  }, [shouldDeferLink, href]);
  return <Redirect href="/welcome" />;
}

/** Opens the deferred link once, above Home, or Home itself when there is none. */
export function ResumeRedirect(): ReactElement {
  const [{ href }] = useState(deferredLinkStore.getState);
  useEffect(() => deferredLinkStore.setState({ href: '/' }), []);
  return <Redirect href={href} withAnchor />;
}
