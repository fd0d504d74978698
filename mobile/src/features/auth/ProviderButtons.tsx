import {
  IDENTITY_PROVIDERS,
  listProvidersEndpoint,
  providerSignInEndpoints,
  SIGN_IN_METHOD_NAMES,
  type IdentityProvider,
  type ProviderSettings,
} from '@cairnwell/core/accounts';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { isRequestError, usePublicEndpointQuery, useSessionManager } from '@/data';
import {
  createThemedStyles,
  LoadingIndicator,
  NoticeBanner,
  PressTarget,
  radii,
  spaces,
  Typography,
  useAppTheme,
} from '@/design';
import { describeError, useOnlineSubmit } from '@/features/common';
import { authText } from '@/i18n/auth';
import { commonText } from '@/i18n/common';
import { useServices } from '@/services';
import { ProviderLogo } from './ProviderLogo';
import { useSignIn } from './useSignIn';

/** A button for `provider`, or for each one that the server offers. The layouts react to the new session. */
export function ProviderButtons(props: { provider?: IdentityProvider }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { authBrowser } = useServices();
  const sessionManager = useSessionManager();
  const signIn = useSignIn();
  const query = usePublicEndpointQuery(listProvidersEndpoint, {});
  const isOffered = (provider: IdentityProvider): boolean =>
    provider === (props.provider ?? provider);
  const providers = query.data?.providers.filter(({ provider }) => isOffered(provider)) ?? [];
  const hasFailed = !query.data && query.errorUpdateCount > 0;
  const missingNames = (hasFailed ? IDENTITY_PROVIDERS : (query.data?.unavailableProviders ?? []))
    .filter(isOffered)
    .map((provider) => SIGN_IN_METHOD_NAMES[provider]);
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

  if (providers.length === 0 && missingNames.length === 0)
    return props.provider && query.isPending ? <LoadingIndicator /> : null;
  if (!authBrowser.isSupported()) return <NoticeBanner message={authText.providersUnsupported} />;
  const failureMessage =
    errorMessage && selectedProvider && !isRequestError(error)
      ? authText.formatProviderFailure(SIGN_IN_METHOD_NAMES[selectedProvider])
      : errorMessage;
  return (
    <View style={styles.buttons}>
      {failureMessage ? <NoticeBanner tone="error" message={failureMessage} /> : null}
      {missingNames.length > 0 && (
        <NoticeBanner
          message={authText.formatProvidersUnavailable(
            missingNames,
            query.error && describeError(query.error),
          )}
          action={{
            label: query.isFetching ? commonText.loading : commonText.retry,
            onPress: () => query.refetch(),
          }}
        />
      )}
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
