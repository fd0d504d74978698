import type { MealItem } from '@cairnwell/core/entities';
import type { MealTarget } from '@cairnwell/core/food';
import { toLocalDate } from '@cairnwell/core/time';
import { useState } from 'react';
import type { DraftName } from '@/data';
import { useDiscardGuard, useDraftStorage, useSaveChanges } from '@/features/common';
import { logMealItems } from './logMealItems';
import { useMealTarget } from './useMealTarget';

interface MealDraft<Input> {
  input: Input;
  /** Always dated, so that the input stays on its own day after midnight or a restart. */
  target: Required<MealTarget>;
  isTargetChosen: boolean;
}

export interface MealForm<Input> {
  /** Undefined while the form is empty. */
  input: Input | undefined;
  target: MealTarget;
  /** True from restoring a draft until the form is emptied. */
  isRestored: boolean;
  setInput: (input: Input | undefined) => void;
  /** Stores `input` as the draft without rendering it. The next `setInput` replaces it. */
  storeInterimInput: (input: Input) => void;
  setTarget: (target: MealTarget) => void;
  discardDraft: () => Promise<void>;
  /** Stores the entries and deletes the draft in one commit, then closes the screen. */
  saveItems: (items: readonly MealItem[], options?: { viaVoice: boolean }) => Promise<boolean>;
}

function resolveTargetDate({ meal, date }: MealTarget): Required<MealTarget> {
  return { meal, date: date ?? toLocalDate(Date.now()) };
}

/**
 * Holds a screen's unsaved meal and keeps it in the draft `draftName`. A restored draft's target
 * overrides the route's. `findTarget` returns the meal and day that `input` names, which apply
 * unless the user has chosen a target.
 */
export function useMealForm<Input>(
  draftName: DraftName,
  findTarget?: (input: Input) => Partial<MealTarget>,
): MealForm<Input> {
  const [restoredDraft, storage] = useDraftStorage<MealDraft<Input>>(draftName);
  const [draft, setDraft] = useState(restoredDraft);
  const [isRestored, setIsRestored] = useState(restoredDraft !== undefined);
  const [routeTarget] = useMealTarget();
  const [chosenTarget, setChosenTarget] = useState<MealTarget>();
  const closeForm = useDiscardGuard(draft !== undefined, () => storage.closeDraft());
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const target = draft?.target ?? chosenTarget ?? routeTarget;
  const isTargetChosen = draft?.isTargetChosen ?? chosenTarget !== undefined;
  const namedTarget = draft && !isTargetChosen ? findTarget?.(draft.input) : undefined;

  function createDraft(input: Input): MealDraft<Input> {
    return { input, target: resolveTargetDate(target), isTargetChosen };
  }

  function replaceDraft(nextDraft: MealDraft<Input>): void {
    setDraft(nextDraft);
    storage.storeDraft(nextDraft);
  }

  async function discardDraft(): Promise<void> {
    setDraft(undefined);
    setIsRestored(false);
    await storage.deleteDraft();
  }

  function setTarget(nextTarget: MealTarget): void {
    // An empty form follows the date as it rolls over.
    const isToday = nextTarget.date === toLocalDate(Date.now());
    setChosenTarget(isToday ? { meal: nextTarget.meal } : nextTarget);
    if (draft)
      replaceDraft({ ...draft, target: resolveTargetDate(nextTarget), isTargetChosen: true });
  }

  const shownTarget = {
    meal: namedTarget?.meal ?? target.meal,
    date: namedTarget?.date ?? target.date,
  };
  return {
    input: draft?.input,
    target: shownTarget,
    isRestored,
    setInput: (input) =>
      input === undefined ? void discardDraft() : replaceDraft(createDraft(input)),
    storeInterimInput: (input) => storage.storeDraft(createDraft(input)),
    setTarget,
    discardDraft,
    saveItems: (items, options) =>
      logMealItems(
        (changes, saveOptions) =>
          storage.closeDraft((deletion) => saveAndClose(changes, { ...saveOptions, ...deletion })),
        items,
        shownTarget,
        options,
      ),
  };
}
