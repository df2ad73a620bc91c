import type {FileServices} from '@files/types';

export type ReportProgress = (fraction: number) => void;

/** Publishes the progress that `transfer` reports under `url`, in whole percents, until it settles. */
export async function trackProgress<Result>(
    {progress}: FileServices,
    url: string,
    transfer: (reportProgress: ReportProgress) => Promise<Result>,
): Promise<Result> {
    const reportProgress: ReportProgress = (fraction) => {
        const roundedFraction = Math.min(Math.floor(fraction * 100) / 100, 1);
        if (progress.getState().get(url) !== roundedFraction) {
            progress.setState(new Map(progress.getState()).set(url, roundedFraction), true);
        }
    };

    reportProgress(0);
    try {
        return await transfer(reportProgress);
    } finally {
        progress.setState(new Map([...progress.getState()].filter(([otherUrl]) => otherUrl !== url)), true);
    }
}
