import { bindActionCreators } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { useDispatch } from "react-redux";
import * as libraryActions from "../store/libraryActions";

/** Returns the functions of store/libraryActions, bound to the store. All of them work offline. */
export function useLibraryActions() {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators({ ...libraryActions }, dispatch), [dispatch]);
}
