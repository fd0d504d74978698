import {
  listProvidersEndpoint,
  providerSignInEndpoints,
  SIGN_IN_METHOD_NAMES,
  type IdentityProvider,
  type ProviderSettings,
} from '@cairnwell/core/accounts';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { isRequestError, usePublicQuery, useSessionManager } from '@/data';
import {
  createThemedStyles,
  NoticeBanner,
  PressTarget,
  radii,
  spaces,
  Typography,
  useAppTheme,
} from '@/design';
import { useOnlineSubmit } from '@/features/common';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';
import { ProviderLogo } from './ProviderLogo';
import { useSignIn } from './useSignIn';

/** One button per provider that the server has configured. The layouts react to the new session. */
export function ProviderButtons(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { authBrowser } = useServices();
  const sessionManager = useSessionManager();
  const signIn = useSignIn();
  const providers = usePublicQuery(listProvidersEndpoint, {})?.providers ?? [];
  const [selectedProvider, setSelectedProvider] = useState<IdentityProvider>();
  const { isPending, error, errorMessage, submitRequest } = useOnlineSubmit(
    async (settings: ProviderSettings) => {
      setSelectedProvider(settings.provider);
      const body = await authBrowser.requestIdentityProof(settings);
      if (!body) return;
      const endpoint = providerSignInEndpoints[settings.provider];
      await signIn(await sessionManager.publicApi.sendRequest(endpoint, { body }));
    },
  );

  if (providers.length === 0) return null;
  if (!authBrowser.isSupported()) return <NoticeBanner message={authText.providersUnsupported} />;
  const failureMessage =
    errorMessage && selectedProvider && !isRequestError(error)
      ? authText.formatProviderFailure(SIGN_IN_METHOD_NAMES[selectedProvider])
      : errorMessage;
  return (
    <View style={styles.buttons}>
      {failureMessage ? <NoticeBanner tone="error" message={failureMessage} /> : null}
      {providers.map((settings) => {
        const { provider } = settings;
        const label = authText.formatProviderLabel(SIGN_IN_METHOD_NAMES[provider]);
        return (
          <PressTarget
            key={provider}
            label={label}
            disabled={isPending}
            onPress={() => submitRequest(settings)}
            style={styles.button}
          >
            <View aria-hidden>
              {isPending && provider === selectedProvider ? (
                <ActivityIndicator color={colors.text} />
              ) : (
                <ProviderLogo provider={provider} color={colors.text} />
              )}
            </View>
            <Typography variant="label" isCentered>
              {label}
            </Typography>
          </PressTarget>
        );
      })}
    </View>
  );
}

// Both providers' brand rules require a neutral button, so this is not an `ActionButton`.
const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  buttons: { gap: spaces.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.md,
    minHeight: 52,
    paddingVertical: spaces.sm,
    paddingHorizontal: spaces.lg,
    borderRadius: radii.pill,
    borderWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
