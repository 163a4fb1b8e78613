import { createSlice } from "@reduxjs/toolkit";

const THEME_NAME_KEY = "themeName";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { themeName: "navy" },
  reducers: {
    themeNameChanged(state, { payload: themeName }) {
      state.themeName = themeName;
    },
  },
  selectors: { selectThemeName: (state) => state.themeName },
});

const { themeNameChanged } = preferencesSlice.actions;
export const { selectThemeName } = preferencesSlice.selectors;

export function loadPreferences() {
  return async (dispatch, getState, { preferences }) => {
    const themeName = await preferences.getItem(THEME_NAME_KEY);
    if (themeName) {
      dispatch(themeNameChanged(themeName));
    }
  };
}

export function saveThemeName(themeName) {
  return (dispatch, getState, { preferences }) => {
    dispatch(themeNameChanged(themeName));
    return preferences.setItem(THEME_NAME_KEY, themeName);
  };
}
