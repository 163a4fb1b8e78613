import { Component } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";

function CrashScreen({ onReload }) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable>
      <EmptyState
        icon="film-outline"
        color="danger"
        title={t("crash.title")}
        message={t("crash.message")}
        actionLabel={t("crash.action")}
        onAction={onReload}
      />
    </Screen>
  );
}

/** A class, because React has no hook that catches render errors. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onReload={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
