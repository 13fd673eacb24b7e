export const settings = {
  title: '설정',
  profileNote: '이름과 번호는 선물과 계좌 확인에 쓰여서 운영 기관에서만 바꿀 수 있어요.',
  wallet: '내 지갑',
  bankAccounts: '계좌 관리',
  cards: '결제 카드',
  gifts: '선물함',
  refundPolicy: '취소·환불 안내',
  app: '보안 및 앱 설정',
  authMethods: '인증 수단',
  authMethodsNote: '비밀번호, 패턴, 생체 인증',
  // Both languages name this row, so that someone who switched by mistake can find it again.
  language: '언어 · Language',
  languages: { device: '휴대폰 설정 따르기', ko: '한국어', en: 'English' },
  permissions: {
    title: '앱 권한',
    intro: '선택 권한은 허용하지 않아도 충전, 결제, 선물을 할 수 있어요.',
    allow: '허용하기',
    inBrowser: '브라우저의 사이트 설정에서 허용할 수 있어요.',
    states: { granted: '허용됨', askable: '허용 전', blocked: '꺼짐', unavailable: '지원 안 함' },
    notifications: { title: '알림 (필수)', purpose: '결제 알림과 공지, 할인 소식을 보내 드려요.' },
    camera: {
      title: '카메라 (선택)',
      purpose: '가게 QR을 찍고, 첨부할 사진을 찍어요. 없으면 가맹점 번호를 입력해 결제해요.',
    },
    photos: {
      title: '사진과 파일 (선택)',
      purpose: '사업자등록증을 첨부하고, 앱을 열 때 기기가 안전한지 확인해요.',
    },
    location: {
      title: '위치 (선택)',
      purpose: '가까운 가맹점을 찾아요. 없으면 지역을 골라 찾아요.',
    },
    contacts: {
      title: '연락처 (선택)',
      purpose: '선물 받을 사람을 골라요. 없으면 이름과 번호를 직접 입력해요.',
    },
  },
  signOut: {
    label: '로그아웃',
    title: '로그아웃할까요?',
    body: '이 기기에 저장된 정보만 지워요. 잔액과 내역은 다시 로그인하면 그대로 있어요.',
  },
};
