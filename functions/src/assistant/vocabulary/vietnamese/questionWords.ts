import type { Vocabulary } from '../vocabulary';

export const VIETNAMESE_QUESTION_WORDS: Vocabulary = {
  concepts: {
    expiry: `
      hết hạn | hạn | thời hạn | đến hạn | tới hạn | hết hiệu lực | hạn sử dụng | đáo hạn
      hết date | hết hạn sau cùng | hết hạn cuối cùng | hết đát
    `,
    expired: `
      quá hạn | đã hết hạn | hết hạn rồi | bị hết hạn | không còn hiệu lực | không còn hạn
      hết hạn chưa | quá đát | quá date
    `,
    valid: `
      còn hạn | hiệu lực | còn hiệu lực | hợp lệ | giá trị | còn giá trị | dùng được
    `,
    noExpiry: `
      không thời hạn | vô thời hạn | không hết hạn | vĩnh viễn | không có hạn | không có thời hạn
    `,
    renew: `
      gia hạn | làm lại | đổi | cấp lại | cấp đổi | làm mới | cập nhật | học lại | ưu tiên | gấp
      khám lại | cần lo | phải lo
    `,
    number: 'số | mã số | số hiệu',
    issuer: `
      ai | cơ quan | nơi cấp | đơn vị | cấp ở đâu | nơi nào | trung tâm | bệnh viện | đâu cấp
      trường nào | học ở đâu | khám ở đâu | viện nào | phòng khám nào | bác sĩ nào
    `,
    issue: 'cấp | phát hành | ngày cấp | làm hồi nào | học hồi nào',
    when: `
      ngày cấp | khi nào | bao giờ | ngày nào | lúc nào | chừng nào | ngày mấy | ngày bao nhiêu
      năm nào | hồi nào | làm hồi nào | học hồi nào
    `,
    missing: 'thiếu',
    ready: 'sẵn sàng | đầy đủ | ổn không | ổn chưa | đủ giấy tờ | có ổn',
    signOff: `
      rời tàu | về nhà | về nước | được về | về bờ | lên bờ | hồi hương | thay ca | nghỉ phép
      người thay
    `,
    onBoard: 'trên tàu này | đang trên tàu | ở trên tàu | đã lên tàu',
    seaTime: `
      thời gian đi biển | thâm niên | kinh nghiệm | ngày đi biển | tháng đi biển
      thời gian đi tàu | thời gian trên biển | tuổi nghề | thời gian đảm nhiệm
    `,
    promotion: `
      thăng chức | thăng cấp | thăng hạng | thăng tiến | lên chức | nâng hạng | nâng bằng | đề bạt
      chức danh tiếp theo
    `,
    revalidation: 'tái xác nhận | tái cấp | xác nhận lại | tái chứng nhận | tái công nhận',
    overlap: `
      trùng | trùng lặp | chồng | chồng chéo | chồng lấn | trùng nhau | xung đột | đè ngày
      đè nhau
    `,
    outOfScope: `
      thời tiết | giá bao nhiêu | giá vé | giá dầu | chi phí | lệ phí | phí | bao nhiêu tiền
      lương | thuế | ở đâu | làm sao | làm thế nào | cách nào | thủ tục | quy định | luật
      máy bay | bị mất | vợ | tại sao | nghĩa là | tuyển | bóng đá | điện thoại | tỷ giá
      chuyện cười | mất bao lâu | xin visa | thông thường | thường có | nhiêu tiền | uy tín
      trường nào tốt | trung tâm nào tốt
    `,
    document: `
      giấy tờ | giấy | chứng chỉ | chứng nhận | giấy chứng nhận | tài liệu | hồ sơ | bằng
      bằng cấp | gcn | khóa học | bằng nào | bằng gì
    `,
    otherDocument: 'lái xe | bằng lái | bảo hiểm | căn cước | cccd',
    possess: 'tôi có | em có | mình có | đã có | tui có',
    join: 'lên tàu | nhập tàu | xuống tàu | đi tàu | khởi hành | ra khơi | nhận tàu',
    sail: `
      đi biển | đã đi | làm việc | đã làm | phục vụ | trên biển | từng đi | đi được
    `,
    contract: `
      hợp đồng | chuyến | chuyến đi | hành trình | hđ | hải trình | hết hợp đồng | hợp đồng mới
      chuyến sau | chuyến tới | hợp đồng tới | chuyến đi tới | chuyến trước | chuyến đi trước
      hợp đồng trước | chuyến vừa rồi
    `,
    end: 'hết hợp đồng | kết thúc | hết | xong | mãn',
    vessel: 'tàu | con tàu | thuyền | tàu trước',
    rank: 'chức danh | chức vụ | cấp bậc | vị trí',
    type: 'loại',
    flag: 'cờ tàu | treo cờ | quốc tịch tàu',
    help: 'trợ giúp | xin chào | chào | bạn làm được gì | giúp được gì',
    thanks: 'cảm ơn',
    which: `
      nào | gì | những gì | cái nào | liệt kê | danh sách | bằng nào | bằng gì | liệt kê hết
      xem hết | kể hết | hiện hết | tất tần tật
    `,
    all: `
      tất cả | toàn bộ | từng | lịch sử | mọi thứ | liệt kê hết | xem hết | kể hết | hiện hết
      tất tần tật
    `,
    howMany: `
      bao nhiêu | mấy | bn | số ngày | số lượng | số tháng | còn bao nhiêu | còn mấy
    `,
    howLong: 'bao lâu | bao xa | còn bao lâu',
    can: 'có thể | được không | được ko | được chưa | kịp',
    need: 'cần | phải | yêu cầu | bắt buộc',
    enough: 'đủ | đủ điều kiện',
    remaining: 'còn lại | nữa | còn bao nhiêu | còn mấy | còn bao lâu | đếm ngược',
    total: 'tổng | tổng cộng | tổng số | tích lũy',
    first: 'đầu tiên | trước tiên | sớm nhất | trước nhất | ngắn nhất',
    next: `
      tiếp theo | sắp tới | kế tiếp | tiếp | hợp đồng mới | chuyến sau | chuyến tới | hợp đồng tới
      chuyến đi tới
    `,
    last: `
      cuối cùng | gần nhất | gần đây | vừa rồi | qua | trước đây | lần trước | cuối | tàu trước
      vừa qua | chuyến trước | chuyến đi trước | hợp đồng trước | chuyến vừa rồi | đợt trước
      trước đó | trước kia
    `,
    current: 'hiện tại | hiện nay | bây giờ | này | đang',
    soon: 'sắp | gần | sớm',
    already: 'đã | rồi',
    filterPrefix: 'trên | với | làm',
    stopWord: `
      thì sao | thế nào | như thế nào | ra sao | cho tôi | cho biết | kiểm tra | vui lòng | làm ơn
      tình trạng | thông tin | trong vòng | thuyền viên | thế còn | vậy còn | cho hỏi | sử dụng
      công ty | dự kiến | chuẩn bị | vai trò | có phải | bây giờ thì | hiện giờ | cho em hỏi
      xin hỏi | giúp tôi | giúp em | tôi muốn | chính xác | ít nhất | khoảng chừng | đại lý
      kế hoạch | ứng dụng | trong kho | đã lưu | ghi nhận | tư cách | đảm nhiệm | đảm nhận
      hàng hải | quốc tế | kéo dài | thời điểm | tính đến | đến nay | đến giờ | chi tiết
      dưới đây | liên quan | sử dụng được
    `,
    time: 'thời gian',
    acceptable: 'vấn đề | ổn',
    currentRank: 'chức danh hiện tại',
    possibleJoin: 'bắt đầu | đi',
    possiblePromotion: 'lên | trở thành',
    vesselSubtype: 'hóa chất',
    longest: `
      dài nhất | lâu nhất | muộn nhất | trễ nhất | xa nhất | hết hạn sau cùng | hết hạn cuối cùng
    `,
    shortest: 'ngắn nhất',
    unsupportedFilter: 'ngoại trừ | không tính | không kể',
  },
  stopWords: `
    tôi em mình tui anh tớ bạn của là có không ko k chưa và hay hoặc nhưng nếu thì mà sẽ được bị
    cho để ở tại trong vào về theo do bởi các những cái nó đó ấy kia vậy ạ à nhỉ nhé nha ơi hả xem
    hỏi biết muốn giúp hãy nên khoảng khi lúc tên mới thêm nhau nhất ra đầu suốt cả tính hiện vẫn
    chỉ lại còn thế cháu chị ông nhờ coi nói báo giùm dùm hộ dạ vâng ừ ờ chứ thôi luôn đây đâu đều
    cũng rất hơn dưới ngoài mỗi việc điều thứ dài định ký hông hok dc đc j r vs xếp xin gửi đọc
    lịch dời lùi
  `,
};
