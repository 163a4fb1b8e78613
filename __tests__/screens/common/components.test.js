import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen, waitFor, within } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { ErrorBoundary } from "../../../components/app/ErrorBoundary";
import { ActionSheet } from "../../../components/common/ActionSheet";
import { Button } from "../../../components/common/Button";
import { DiscardSheet } from "../../../components/common/DiscardSheet";
import { Header } from "../../../components/common/Header";
import { Sheet } from "../../../components/common/Sheet";
import { Text } from "../../../components/common/Text";
import { TextField } from "../../../components/common/TextField";
import { showToast } from "../../../components/common/toast";
import { ToastHost } from "../../../components/common/ToastHost";
import { VirtualList } from "../../../components/common/VirtualList";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { allowConsoleMessage } from "../../support/console";
import { pressButton } from "../../support/pressButton";

beforeEach(() => {
  // Sheet animations update state on real timers, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

test("a loading Button ignores presses", async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  await pressButton(screen, "Save");

  expect(onPress).not.toHaveBeenCalled();
});

test("a password field reveals its text", async () => {
  render(<TextField label="Password" isPassword />);

  await pressButton(screen, "Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("VoiceOver reads a field's new error", () => {
  render(<TextField label="Email" />);

  screen.rerender(<TextField label="Email" error="Enter an email address." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    "Enter an email address.",
    { queue: true },
  );
});

test("opening a sheet dismisses the keyboard", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  render(<Sheet title="Edit" isVisible onClose={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("ErrorBoundary renders its children again on Reload", async () => {
  allowConsoleMessage(/render failed/);
  const Child = jest.fn(() => {
    throw new Error("render failed");
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockReturnValue(<Text>Recovered</Text>);

  await pressButton(screen, "Reload");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});

test("ActionSheet runs an action once it has closed", async () => {
  const getSheetTitle = jest.fn(() => screen.queryByText("Menu"));
  function Menu() {
    const sheet = useDisclosure();
    return (
      <>
        <Button label="Open" onPress={sheet.open} />
        <ActionSheet
          title="Menu"
          isVisible={sheet.isVisible}
          onClose={sheet.close}
          actions={[{ label: "Rename", onPress: getSheetTitle }]}
        />
      </>
    );
  }
  render(<Menu />);

  await pressButton(screen, "Open");
  await pressButton(screen, "Rename");

  await waitFor(() => expect(getSheetTitle).toHaveReturnedWith(null));
});

describe("toast", () => {
  test("runs its action", async () => {
    const onAction = jest.fn();
    render(<ToastHost />);
    act(() => showToast({ message: "Saved", actionLabel: "Undo", onAction }));

    await pressButton(screen, "Undo");

    expect(onAction).toHaveBeenCalledTimes(1);
  });

  test("disappears after durationMs", async () => {
    render(<ToastHost />);

    act(() => showToast({ message: "Saved", durationMs: 100 }));

    await waitFor(() => expect(screen.queryByText("Saved")).toBeNull());
  });

  test("appears in the open sheet after the host below has rendered again", () => {
    const renderTree = (isSheetVisible) => (
      <>
        <View testID="sheet">
          <Sheet title="Edit" isVisible={isSheetVisible} onClose={jest.fn()} />
        </View>
        <ToastHost />
      </>
    );
    render(renderTree(false));
    screen.rerender(renderTree(true));

    act(() => showToast({ message: "Saved" }));

    expect(within(screen.getByTestId("sheet")).getByText("Saved")).toBeOnTheScreen();
  });

  test("stays visible when the sheet that showed it closes", () => {
    const renderTree = (isSheetVisible) => (
      <>
        <ToastHost />
        <Sheet title="Edit" isVisible={isSheetVisible} onClose={jest.fn()} />
      </>
    );
    render(renderTree(true));
    act(() => showToast({ message: "Saved", durationMs: 60_000 }));

    screen.rerender(renderTree(false));

    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });
});

describe("VirtualList", () => {
  function renderList(listProps) {
    render(
      <VirtualList
        renderItem={({ item }) => <Text>{item}</Text>}
        emptyState={<Text>Nothing yet</Text>}
        {...listProps}
      />,
    );
  }

  test("shows a skeleton while loading", async () => {
    renderList({ isLoading: true });

    expect(await screen.findByLabelText("Loading")).toBeBusy();
  });

  test.each([
    ["its empty state without rows", {}, "Nothing yet"],
    ["Needs connection for an offline error", { error: { code: "offline" } }, "Needs connection"],
    ["its rows after a later error", { data: ["Heat"], error: { code: "unknown" } }, "Heat"],
  ])("shows %s", async (_description, listProps, expectedText) => {
    renderList(listProps);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("useDiscardGuard", () => {
  const Stack = createNativeStackNavigator();

  function EditorScreen() {
    const { sheetProps } = useDiscardGuard(true);
    return (
      <>
        <Header hasBackButton title="Editor" />
        <DiscardSheet {...sheetProps} />
      </>
    );
  }

  function renderEditor() {
    render(
      <NavigationContainer initialState={{ routes: [{ name: "Home" }, { name: "Editor" }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => <Header title="Home" />}</Stack.Screen>
          <Stack.Screen name="Editor" component={EditorScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
  }

  test.each([
    ["Discard", "Home"],
    ["Keep editing", "Editor"],
  ])("%s leads to %s", async (buttonName, expectedTitle) => {
    renderEditor();
    await pressButton(screen, "Back");

    await pressButton(screen, buttonName);
    await waitFor(() => expect(screen.queryByText("Discard your changes?")).toBeNull());

    expect(await screen.findByRole("header", { name: expectedTitle })).toBeOnTheScreen();
  });
});
