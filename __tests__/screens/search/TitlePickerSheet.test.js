import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TitlePickerSheet } from "../../../components/search/TitlePickerSheet";
import { createTestUser } from "../../support";
import { JAWS_ID } from "../../support/library";
import { renderWithStore } from "../../support/renderWithStore";

async function pressJaws(props) {
  const handlers = { onClose: jest.fn(), onSelect: jest.fn(), onDeselect: jest.fn() };
  const picker = <TitlePickerSheet isVisible initialQuery="jaw" {...handlers} {...props} />;
  await renderWithStore(picker, { user: await createTestUser() });
  fireEvent.press(await screen.findByRole("button", { name: "Jaws" }));
  return handlers;
}

test("passes the pressed title to onSelect", async () => {
  const { onSelect } = await pressJaws();

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: JAWS_ID, year: 1975 }));
});

test("passes a selected title to onDeselect instead", async () => {
  const { onSelect, onDeselect } = await pressJaws({ selectedTitleIds: [JAWS_ID] });

  expect(onDeselect).toHaveBeenCalledWith(expect.objectContaining({ id: JAWS_ID }));
  expect(onSelect).not.toHaveBeenCalled();
});

test("repeats a recent search", async () => {
  await pressJaws();
  fireEvent.press(screen.getByRole("button", { name: "Clear search" }));

  fireEvent.press(await screen.findByRole("button", { name: "Search for Jaws" }));

  expect(screen.getByRole("searchbox")).toHaveDisplayValue("Jaws");
});

test("clears the recent searches", async () => {
  await pressJaws();
  fireEvent.press(screen.getByRole("button", { name: "Clear search" }));

  fireEvent.press(await screen.findByRole("button", { name: "Clear recent searches" }));

  await waitFor(() => expect(screen.queryByText("Recent")).not.toBeOnTheScreen());
});
