import { NativeModules } from 'react-native';
import { getDevelopmentApiUrl } from './developmentApiUrl';

function setScriptUrl(scriptURL: string) {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });
}

it("uses Metro's host", () => {
  setScriptUrl('http://192.168.1.20:8081/index.bundle?platform=ios');

  expect(getDevelopmentApiUrl()).toBe('http://192.168.1.20:8000');
});

it('names the missing setting for an embedded bundle', () => {
  setScriptUrl('file:///app/main.jsbundle');

  expect(getDevelopmentApiUrl).toThrow('FIXLANE_API_URL');
});
