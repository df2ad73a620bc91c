import {BaseSequencer, type TestSpecification} from 'vitest/node';

/** Small files with a long duration. */
const SLOW_FILE_PATTERN = /\/(simulation|fault_run|postgres_store)\.test\.ts$/;

/** Without cached durations, Vitest starts the smallest files last. A slow one would then run while the other workers are idle. */
export class SlowFirstSequencer extends BaseSequencer {
    override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
        const {slow = [], other = []} = Object.groupBy(await super.sort(files), ({moduleId}) => (
            SLOW_FILE_PATTERN.test(moduleId) ? 'slow' : 'other'
        ));
        return [...slow, ...other];
    }
}
