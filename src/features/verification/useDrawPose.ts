import {drawPose, getVerification} from '#contract/verification/endpoints';
import {useToast} from '../../components';
import {useMutation} from '../../hooks';
import {updateQueries} from '../../services/http';

export function useDrawPose(): {draw: (faceOnly: boolean) => Promise<void>; isDrawing: boolean} {
  const toast = useToast();
  const {run, isRunning} = useMutation(drawPose);
  return {
    isDrawing: isRunning,
    async draw(faceOnly) {
      const {data, error} = await run({body: {faceOnly}});
      if (error) toast(error.message);
      else updateQueries(getVerification, () => data);
    },
  };
}
