import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ServicesContext } from '#src/hooks/use-services.js';

// The session and the store live outside React, so drawing the children afresh loses nothing.
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  static getDerivedStateFromError() {
    return { failed: true };
  }

  state = { failed: false };

  componentDidCatch(error) {
    this.context.crashReports.capture(error, 'screen');
  }

  // A pushed screen would most likely fail again, so carrying on leaves it.
  carryOn = () => {
    const { navigation } = this.props;

    if (navigation?.getState().type === 'stack' && navigation.canGoBack()) navigation.goBack();
    else this.setState({ failed: false });
  };

  render() {
    return this.state.failed ? <ErrorScreen onCarryOn={this.carryOn} /> : this.props.children;
  }
}

/** A navigator's `screenLayout`, so that one broken screen leaves the others working. */
export const guardScreen = ({ navigation, children }) => (
  <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
);

function ErrorScreen({ onCarryOn }) {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button title={t('auth:crash.carryOn')} onPress={onCarryOn} />} title={t('auth:crash.title')}>
      <EmptyState icon="shield-check-outline" message={t('auth:crash.message')} title={t('auth:crash.safe')} />
    </Screen>
  );
}
