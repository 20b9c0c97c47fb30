import type { Vocabulary } from '../vocabulary';

export const VIETNAMESE_NAMES: Vocabulary = {
  documents: {
    passport: 'hộ chiếu',
    seamansBook: 'sổ thuyền viên | hộ chiếu thuyền viên | sổ đi biển | sổ tv',
    medicalFitness: `
      sức khỏe | khám sức khỏe | giấy khám | giấy khám sức khỏe | y tế | chứng nhận sức khỏe
      sổ sức khỏe | sổ khám | sổ khám sức khỏe
    `,
    certificateOfCompetency:
      'bằng | chuyên môn | khả năng chuyên môn | gcnkncm | chứng chỉ năng lực',
    yellowFever: `
      sốt vàng | sốt vàng da | tiêm chủng | tiêm phòng | sổ tiêm chủng | vắc xin | sổ tiêm
      thẻ tiêm | giấy tiêm | tiêm | sổ vàng | tiêm ngừa | chích ngừa
    `,
    drugAndAlcoholTest: 'ma túy | xét nghiệm ma túy',
    basicTraining: 'huấn luyện cơ bản | an toàn cơ bản | nghiệp vụ cơ bản',
    firePreventionAndFireFighting: 'chữa cháy | cứu hỏa | phòng cháy',
    advancedFireFighting:
      'chữa cháy | cứu hỏa | phòng cháy | chữa cháy nâng cao | cứu hỏa nâng cao',
    elementaryFirstAid: 'sơ cứu | sơ cứu y tế',
    medicalFirstAid: 'sơ cứu | sơ cứu y tế',
    medicalCare: 'chăm sóc y tế',
    survivalCraft: 'xuồng cứu sinh | bè cứu sinh | cứu sinh | xuồng cứu nạn',
    securityAwareness: 'an ninh | nhận thức an ninh',
    designatedSecurityDuties: 'an ninh',
    shipSecurityOfficer: 'an ninh | sĩ quan an ninh',
    ecdisGeneric: 'hải đồ điện tử',
    usCrewVisa: 'visa mỹ | thị thực mỹ | visa đi mỹ',
    usVisitorVisa: 'visa mỹ | thị thực mỹ | visa đi mỹ',
    fastRescueBoats: 'xuồng cứu nạn cao tốc | xuồng cao tốc | cứu nạn cao tốc',
    bridgeResourceManagement: 'buồng lái | quản lý nguồn lực buồng lái',
    engineResourceManagement: 'quản lý nguồn lực buồng máy',
    highVoltage: 'điện cao áp | cao áp',
    dangerousGoods: 'hàng nguy hiểm',
  },
  categories: {
    visa: 'thị thực',
    stcw: 'khóa học | huấn luyện | nghiệp vụ',
    flagEndorsement: 'giấy công nhận | giấy xác nhận | chứng thực | xác nhận cờ | bằng cờ',
  },
  ranks: {
    master: 'thuyền trưởng',
    chiefOfficer: 'đại phó',
    secondOfficer: 'phó hai | phó 2 | thuyền phó hai | thuyền phó 2',
    thirdOfficer: 'phó ba | phó 3 | thuyền phó ba | thuyền phó 3',
    chiefEngineer: 'máy trưởng',
    secondEngineer: 'máy hai | máy 2',
    thirdEngineer: 'máy ba | máy 3',
    fourthEngineer: 'máy tư | máy 4',
    deckCadet: 'thực tập | thực tập sinh | học viên',
    engineCadet: 'thực tập | thực tập sinh | học viên',
    bosun: 'thủy thủ trưởng',
    ableSeafarer: 'thủy thủ',
    ordinarySeafarer: 'thủy thủ',
    motorman: 'thợ máy',
    chiefCook: 'bếp trưởng | đầu bếp',
  },
  vesselTypes: {
    tanker: 'tàu dầu | chở dầu | hóa chất | đi tàu dầu',
    bulk: 'hàng rời',
    container: 'công ten nơ | tàu cont',
    offshore: 'tàu dịch vụ',
    passenger: 'tàu khách | du lịch | đi tàu khách',
    general: 'bách hóa | hàng tổng hợp | hàng khô',
  },
  countries: {
    US: 'hoa kỳ | nước mỹ',
    CN: 'trung quốc',
    AU: 'úc',
    VN: 'việt nam',
    JP: 'nhật bản',
    KR: 'hàn quốc',
  },
};
