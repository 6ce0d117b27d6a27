import type { CommandResult } from './command-result';
import type { AudioMix, Edit, EffectSelection } from './edit';
import { OVERLAY_COMMANDS } from './overlay-commands';
import { PENDING_SEGMENT_COMMANDS } from './pending-segment-commands';
import { restoreSegment } from './restore-segment';
import { SEGMENT_COMMANDS } from './segment-commands';

const HANDLERS = {
  ...SEGMENT_COMMANDS,
  ...PENDING_SEGMENT_COMMANDS,
  ...OVERLAY_COMMANDS,
  restoreSegment,
  /** Returns to the earlier edit `source`, but keeps the effects and the audio mix. */
  restoreTimeline: (edit: Edit, { source }: { source: Edit }): CommandResult => ({
    edit: { ...source, effects: edit.effects, audio: edit.audio },
    notices: [],
  }),
  updateEffects: (
    edit: Edit,
    { changes }: { changes: Partial<EffectSelection> },
  ): CommandResult => ({
    edit: { ...edit, effects: { ...edit.effects, ...changes } },
    notices: [],
  }),
  updateAudio: (edit: Edit, { changes }: { changes: Partial<AudioMix> }): CommandResult => ({
    edit: { ...edit, audio: { ...edit.audio, ...changes } },
    notices: [],
  }),
};

type CommandType = keyof typeof HANDLERS;
type CommandParameters = { [Type in CommandType]: Parameters<(typeof HANDLERS)[Type]>[1] };

/** A change to an edit, as plain data: the name of a handler, and its parameters. */
export type Command<Types extends CommandType = CommandType> = {
  [Type in Types]: { type: Type } & CommandParameters[Type];
}[Types];

/** Returns the edit after `command`, within the project's limits, or why there is none. Pure. */
export function applyCommand<Type extends CommandType>(
  edit: Edit,
  command: Command<Type>,
): CommandResult {
  const handlers: {
    [Key in CommandType]: (edit: Edit, parameters: CommandParameters[Key]) => CommandResult;
  } = HANDLERS;
  return handlers[command.type](edit, command);
}
