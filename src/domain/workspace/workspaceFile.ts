/** The value of the `format` key that identifies workspace JSON. */
export const WORKSPACE_FILE_FORMAT = 'kafka-capacity-planner/workspace';
