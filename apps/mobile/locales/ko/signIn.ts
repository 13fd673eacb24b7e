import type { PhoneProblem } from '@voucher/core';
import type { signInRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const signIn = {
  otherNumber: '다른 번호로 로그인',
  phone: {
    title: '휴대폰 번호로 시작해요',
    body: '할인받아 충전하고, 전국 시장에서 QR로 결제하세요.',
    label: '휴대폰 번호',
    send: '인증번호 받기',
    problems: {
      notANumber: '휴대폰 번호를 숫자로 입력해 주세요.',
      foreign: '한국 휴대폰 번호만 쓸 수 있어요.',
      notMobile: '010처럼 휴대폰 번호로 입력해 주세요.',
      wrongLength: '번호가 너무 짧거나 길어요. 다시 확인해 주세요.',
    } satisfies Record<PhoneProblem, string>,
  },
  code: {
    title: '인증번호를 입력해 주세요',
    body: '{{phone}} 번호로 문자를 보냈어요.',
    label: '인증번호',
    hint: '숫자 6자리예요. 누구에게도 알려 주지 마세요.',
    malformed: '숫자 6자리를 입력해 주세요.',
    timeLeft: '남은 시간 {{time}}',
    resend: '인증번호 다시 받기',
    resent: '새 인증번호를 보냈어요',
  },
  profile: {
    title: '이름과 생년월일을 알려 주세요',
    body: '계좌 연결과 선물 받기에 쓰여요. 통장에 적힌 이름 그대로 입력해 주세요.',
    name: '이름',
    nameMissing: '이름을 입력해 주세요.',
    nameTooLong: '이름을 {{most}}자 이내로 입력해 주세요.',
    birthDate: '생년월일',
    birthDateHint: '숫자 8자리 (예: 19550301)',
    birthDateWrong: '생년월일을 19550301처럼 입력해 주세요.',
    checkTitle: '입력한 정보가 맞나요?',
    checkBody: '저장한 뒤에는 직접 바꿀 수 없어요.',
    correct: '네, 맞아요',
    edit: '수정하기',
  },
  extras: {
    title: '더 간편하게 인증할까요?',
    body: '비밀번호 대신 쓸 방법을 고를 수 있어요. 나중에 설정에서 해도 돼요.',
    start: '시작하기',
  },
  newDevice: {
    title: '비밀번호를 입력해 주세요',
    body: '처음 쓰는 기기라서 한 번 더 확인할게요.',
  },
  reset: {
    title: '본인 정보를 확인할게요',
    body: '가입할 때 입력한 정보와 문자 인증으로 비밀번호를 새로 정해요.',
    accountNumber: '연결한 계좌번호',
    accountNumberHint: '앱에 연결해 둔 계좌 하나의 전체 번호',
    accountNumberWrong: '계좌번호를 숫자로 입력해 주세요.',
    consequences:
      '재설정하면 다른 기기에서 로그아웃되고, 24시간 동안 결제와 선물은 합쳐서 {{limit, won}}까지만 할 수 있어요.',
    done: '비밀번호를 새로 정했어요',
  },
  refusals: {
    WRONG_CODE: '인증번호가 맞지 않아요. 문자를 다시 확인해 주세요.',
    CODE_EXPIRED: '이 인증번호는 더 쓸 수 없어요. 인증번호를 다시 받아 주세요.',
    SIGN_IN_UNFINISHED: '로그인을 먼저 마쳐 주세요.',
    PROFILE_ALREADY_SET: '이름과 생년월일은 운영 기관에서만 바꿀 수 있어요.',
    PASSWORD_REPEATED: '같은 숫자만으로는 만들 수 없어요.',
    PASSWORD_CONSECUTIVE: '123456처럼 이어진 숫자는 쓸 수 없어요.',
    PASSWORD_IS_BIRTH_DATE: '생년월일은 비밀번호로 쓸 수 없어요.',
    WRONG_CREDENTIAL: '일치하지 않아요. {{triesLeft}}번 더 틀리면 30분 동안 잠겨요.',
    METHOD_UNAVAILABLE: '지금은 이 방법을 쓸 수 없어요. 비밀번호로 확인해 주세요.',
    AUTH_LOCKED: '5번 틀렸어요. {{lockedUntil, time}}부터 다시 할 수 있어요.',
    RESET_MISMATCH: '가입할 때 입력한 정보와 달라요. 다시 확인해 주세요.',
    RESET_LOCKED: '재설정을 너무 여러 번 시도했어요. 내일 다시 해 주세요.',
    RESET_LIMIT:
      '비밀번호를 재설정한 뒤 24시간 동안은 결제와 선물을 합쳐 5만 원까지만 할 수 있고, 카드를 등록할 수 없어요.',
  } satisfies RefusalTexts<typeof signInRefusals>,
};
